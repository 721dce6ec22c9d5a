import { useTranslation } from 'react-i18next';

import type { Totals } from '../../api/documents';
import { Card, Divider, LabelValueRow } from '../ui';
import { useWorkspaceMoney } from './useWorkspaceMoney';

type Props = { totals: Totals };

export default function TotalsCard({ totals }: Props) {
  const { t } = useTranslation();
  const { formatAmount, formatMoney } = useWorkspaceMoney();

  return (
    <Card>
      <LabelValueRow label={t('finance.totals.subtotal')} value={formatAmount(totals.subtotal)} />
      <LabelValueRow label={t('finance.totals.vat')} value={formatAmount(totals.vatTotal)} />
      <Divider />
      <LabelValueRow
        label={t('finance.totals.total')}
        value={formatMoney(totals.total)}
        emphasized
      />
    </Card>
  );
}
