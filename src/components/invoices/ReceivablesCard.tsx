import { useTranslation } from 'react-i18next';

import type { Receivables } from '../../api/invoices';
import { useWorkspaceMoney } from '../documents/useWorkspaceMoney';
import { Card, Row, Stat } from '../ui';

type Props = { receivables: Receivables };

export default function ReceivablesCard({ receivables }: Props) {
  const { t } = useTranslation();
  const { formatMoney } = useWorkspaceMoney();

  return (
    <Card>
      <Row wrap>
        <Stat label={t('invoices.list.outstanding')} value={formatMoney(receivables.outstanding)} />
        <Stat
          label={t('invoices.filter.overdue')}
          value={formatMoney(receivables.overdue)}
          valueColor={receivables.overdueCount > 0 ? 'danger' : 'text'}
        />
      </Row>
    </Card>
  );
}
