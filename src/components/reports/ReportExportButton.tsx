import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useShareReport, type Period } from '../../api/reports';
import { useWorkspace } from '../../hooks/useSession';
import { FormSegmentedField, FormSelectField, FormSheet } from '../form';
import { IconButton } from '../ui';

const REPORT_NAMES = ['cash', 'revenue', 'attendance', 'team', 'vat', 'aging'] as const;

type ExportOptions = { report: (typeof REPORT_NAMES)[number]; separator: ',' | ';' };

type Props = { period: Period };

export default function ReportExportButton({ period }: Props) {
  const { t } = useTranslation();
  const { vatNumber } = useWorkspace();
  const shareReport = useShareReport();
  const [isOpen, setIsOpen] = useState(false);
  const form = useForm<ExportOptions>({ defaultValues: { report: 'cash', separator: ',' } });

  async function exportReport(options: ExportOptions) {
    await shareReport.mutateAsync({ ...period, ...options });
    setIsOpen(false);
  }

  return (
    <>
      <IconButton
        variant="outlined"
        icon="tray-arrow-up"
        label={t('reports.export.title')}
        onPress={() => setIsOpen(true)}
      />
      <FormSheet
        visible={isOpen}
        form={form}
        title={t('reports.export.title')}
        submitLabel={t('reports.export.submit')}
        onSubmit={exportReport}
        onClose={() => setIsOpen(false)}
      >
        <FormSelectField
          control={form.control}
          name="report"
          label={t('reports.export.report')}
          options={REPORT_NAMES.filter((name) => name !== 'vat' || vatNumber).map((value) => ({
            value,
            label: t(`reports.names.${value}`),
          }))}
        />
        <FormSegmentedField
          control={form.control}
          name="separator"
          label={t('reports.export.separator')}
          hint={t('reports.export.separator_hint')}
          options={[
            { value: ',', label: t('reports.export.comma') },
            { value: ';', label: t('reports.export.semicolon') },
          ]}
        />
      </FormSheet>
    </>
  );
}
