import Big from 'big.js';
import { useTranslation } from 'react-i18next';

import type { EventFinance } from '../../api/finance';
import { useWorkspaceMoney } from '../documents/useWorkspaceMoney';
import { AppText, ProgressBar, Row, Stat, SummaryCard } from '../ui';

type Props = { finance: EventFinance };

export default function ProfitCard({ finance }: Props) {
  const { t } = useTranslation();
  const { formatMoney } = useWorkspaceMoney();
  const footnotes = [
    Big(finance.collectedVat).gt(0) &&
      t('finance.profit.after_vat', { amount: formatMoney(finance.profitAfterVat) }),
    Big(finance.outstanding).gt(0) &&
      t('finance.profit.outstanding', { amount: formatMoney(finance.outstanding) }),
  ].filter(Boolean);

  return (
    <SummaryCard label={t('finance.profit.title')} value={formatMoney(finance.profit)}>
      <ProgressBar
        onBrand
        label={t('finance.profit.margin')}
        value={Number(finance.profit)}
        max={Number(finance.revenue)}
      />
      <Row wrap>
        <Stat onBrand label={t('finance.profit.revenue')} value={formatMoney(finance.revenue)} />
        <Stat
          onBrand
          label={
            finance.expensesIncludeVat
              ? t('finance.event.expenses')
              : t('finance.profit.net_expenses')
          }
          value={formatMoney(finance.expenses)}
        />
      </Row>
      {footnotes.length > 0 && (
        <AppText variant="small" color="onBrandSecondary">
          {footnotes.join('\n')}
        </AppText>
      )}
    </SummaryCard>
  );
}
