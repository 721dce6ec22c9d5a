import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  useImportGuests,
  useImportPreview,
  type ImportOptions,
  type ImportReport,
} from '../../api/guestImport';
import { useFormatters } from '../../hooks/useFormatters';
import type { LocalFile } from '../../services/LocalFile';
import {
  AppText,
  Banner,
  Button,
  EmptyState,
  Footer,
  IconButton,
  ListSkeleton,
  Screen,
  ScreenHeader,
  SummaryCard,
  useToast,
} from '../ui';
import ImportRowList from './ImportRowList';
import ImportSettings from './ImportSettings';
import { IGNORED_TARGET } from './useTargetOptions';

type Props = { eventId: string; file: LocalFile; onChooseFile: () => void };

export default function ImportPreview({ eventId, file, onChooseFile }: Props) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const showToast = useToast();
  const { formatNumber } = useFormatters();
  const [options, setOptions] = useState<ImportOptions>({});
  const [sendsTickets, setSendsTickets] = useState(false);
  const preview = useImportPreview(eventId, file, options);
  const importGuests = useImportGuests(eventId, file);
  const chooseAnotherFile = { label: t('guest_import.choose_another'), onPress: onChooseFile };

  function changeOptions(changes: ImportOptions) {
    importGuests.reset();
    setOptions({ ...options, ...changes });
  }

  function submitImport({ ticketTypeId }: ImportReport) {
    importGuests.mutate(
      { ...options, ticketTypeId, sendTickets: sendsTickets },
      {
        onSuccess: ({ importedCount }) => {
          showToast(t('guests.added_count', { count: importedCount }));
          navigation.goBack();
        },
        onError: (error) => showToast(error.message, 'danger'),
      },
    );
  }

  function selectRecoveryAction() {
    if (preview.error?.isTransient) {
      return { label: t('common.actions.retry'), onPress: () => void preview.refetch() };
    }
    if (preview.error?.code === 'name_column_missing') {
      const onPress = () => changeOptions({ columns: [IGNORED_TARGET] });
      return { label: t('guest_import.mapping.choose'), onPress };
    }
    return Object.keys(options).length > 0
      ? { label: t('guest_import.start_over'), onPress: () => setOptions({}) }
      : chooseAnotherFile;
  }

  const report = preview.error ? undefined : preview.data;
  const header = (
    <ScreenHeader
      title={t('guest_import.title')}
      subtitle={file.name}
      actions={<IconButton icon="folder-open-outline" {...chooseAnotherFile} />}
    />
  );
  if (!report) {
    return (
      <Screen scroll header={header}>
        {preview.error && !preview.isFetching ? (
          <EmptyState
            icon="file-alert-outline"
            title={t('guest_import.error')}
            message={preview.error.message}
            action={selectRecoveryAction()}
          />
        ) : (
          <ListSkeleton variant="detail" />
        )}
      </Screen>
    );
  }

  const { acceptedCount, refusal } = report;
  const skippedCount = report.invalidCount + report.duplicateCount + report.excludedCount;
  const problem = refusal ?? importGuests.error;
  return (
    <Screen
      header={header}
      footer={
        <Footer>
          <Button
            label={t('guest_import.import_count', { count: acceptedCount })}
            busy={importGuests.isPending || preview.isFetching}
            disabled={acceptedCount === 0 || !!refusal}
            onPress={() => submitImport(report)}
          />
        </Footer>
      }
    >
      <ImportRowList
        eventId={eventId}
        report={report}
        header={
          <>
            {acceptedCount + skippedCount > 0 && (
              <SummaryCard
                label={t('guest_import.preview.ready')}
                value={formatNumber(acceptedCount)}
              >
                <AppText variant="small" color="onBrandSecondary">
                  {skippedCount > 0
                    ? t('guest_import.preview.skipped_count', { count: skippedCount })
                    : t('guest_import.preview.none_skipped')}
                </AppText>
              </SummaryCard>
            )}
            {problem && <Banner tone="danger" message={problem.message} />}
            <ImportSettings
              eventId={eventId}
              report={report}
              options={options}
              onChangeOptions={changeOptions}
              sendsTickets={sendsTickets}
              onChangeSendsTickets={setSendsTickets}
            />
          </>
        }
      />
    </Screen>
  );
}
