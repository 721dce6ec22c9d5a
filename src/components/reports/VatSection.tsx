import { useTranslation } from 'react-i18next';

import type { Schemas } from '../../api/sendRequest';
import { useFormatters } from '../../hooks/useFormatters';
import { useWorkspace } from '../../hooks/useSession';
import { AppText, Divider, ExpandableSection, LabelValueRow } from '../ui';
import FigureTable from './FigureTable';

const SECTIONS = ['sales', 'credit_notes', 'purchases'] as const;

type Props = { report: Schemas['VatReport'] };

export default function VatSection({ report }: Props) {
  const { t } = useTranslation();
  const { formatAmount, formatMoney, formatPercent } = useFormatters();
  const { currency } = useWorkspace();

  function describeRate({ rate, category }: Schemas['VatRow']): string {
    if (category && category !== 'S') return t(`reports.vat.categories.${category}`);
    return rate === null ? t('reports.vat.other_rates') : formatPercent(rate);
  }

  function renderSection(section: (typeof SECTIONS)[number]) {
    const rows = report.rows.filter((row) => row.section === section);
    if (rows.length === 0) return null;
    return (
      <FigureTable
        key={section}
        headers={[t(`reports.vat.${section}`), t('reports.vat.net'), t('reports.vat.vat')]}
        rows={rows.map((row) => [
          describeRate(row),
          formatAmount(row.netAmount, currency),
          formatAmount(row.vatAmount, currency),
        ])}
      />
    );
  }

  return (
    <ExpandableSection
      title={t('reports.names.vat')}
      summary={formatMoney(report.vatDue, currency, { compact: true })}
    >
      {SECTIONS.map(renderSection)}
      {report.rows.length > 0 && <Divider />}
      <LabelValueRow
        label={t('reports.vat.output')}
        value={formatAmount(report.outputVat, currency)}
      />
      <LabelValueRow
        label={t('reports.vat.input')}
        value={formatAmount(report.inputVat, currency)}
      />
      <LabelValueRow
        emphasized
        label={t('reports.vat.due')}
        value={formatMoney(report.vatDue, currency)}
      />
      <AppText variant="small" color="textSecondary">
        {t('reports.vat.note')}
      </AppText>
    </ExpandableSection>
  );
}
