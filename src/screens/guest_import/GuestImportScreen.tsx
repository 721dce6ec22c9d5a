import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import ImportGuide from '../../components/guest_import/ImportGuide';
import ImportPreview from '../../components/guest_import/ImportPreview';
import { Button, Footer, Screen, ScreenHeader, useToast } from '../../components/ui';
import { useIsOnline } from '../../hooks/useIsOnline';
import type { RootScreenProps } from '../../navigation/types';
import type { LocalFile } from '../../services/LocalFile';
import { useServices } from '../../services/ServicesContext';

const MAX_FILE_MEGABYTES = 20;
// Android apps label a CSV file with any of these types.
const MIME_TYPES = [
  'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet',
  'application/vnd.ms-excel',
  'application/csv',
  'application/octet-stream',
  'text/comma-separated-values',
  'text/csv',
  'text/plain',
  'text/tab-separated-values',
];

export default function GuestImportScreen({ route }: RootScreenProps<'GuestImport'>) {
  const { t } = useTranslation();
  const showToast = useToast();
  const isOnline = useIsOnline();
  const { documentPicker } = useServices();
  const [file, setFile] = useState<LocalFile | null>(null);

  async function chooseFile() {
    const pickedFile = await documentPicker.pickDocument(MIME_TYPES).catch(() => {
      showToast(t('guest_import.pick_failed'), 'danger');
      return null;
    });
    if ((pickedFile?.size ?? 0) > MAX_FILE_MEGABYTES * 1024 * 1024) {
      showToast(t('guest_import.too_large', { limit: MAX_FILE_MEGABYTES }), 'danger');
    } else if (pickedFile) {
      setFile(pickedFile);
    }
  }

  if (file) {
    const { eventId } = route.params;
    return <ImportPreview key={file.uri} eventId={eventId} file={file} onChooseFile={chooseFile} />;
  }
  return (
    <Screen
      scroll
      header={<ScreenHeader title={t('guest_import.title')} />}
      footer={
        <Footer note={isOnline ? undefined : t('guests.needs_connection')}>
          <Button
            label={t('guest_import.choose_file')}
            icon="folder-open-outline"
            disabled={!isOnline}
            onPress={chooseFile}
          />
        </Footer>
      }
    >
      <ImportGuide />
    </Screen>
  );
}
