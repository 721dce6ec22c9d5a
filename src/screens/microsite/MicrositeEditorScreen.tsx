import { useTranslation } from 'react-i18next';

import { useMicrosite } from '../../api/microsite';
import QueryScreen from '../../components/app/QueryScreen';
import MicrositeForm from '../../components/microsite/MicrositeForm';
import { ScreenHeader } from '../../components/ui';
import type { RootScreenProps } from '../../navigation/types';

export default function MicrositeEditorScreen({ route }: RootScreenProps<'MicrositeEditor'>) {
  const { t } = useTranslation();
  const micrositeQuery = useMicrosite(route.params.eventId);

  return (
    <QueryScreen
      query={micrositeQuery}
      header={<ScreenHeader title={t('microsite.edit')} />}
      errorTitle={t('microsite.error')}
    >
      {(microsite) => <MicrositeForm microsite={microsite} />}
    </QueryScreen>
  );
}
