import { StackActions, useNavigation } from '@react-navigation/native';
import Big from 'big.js';
import { useTranslation } from 'react-i18next';

import type { InvoiceSummary } from '../../api/invoices';
import { useFormatters } from '../../hooks/useFormatters';
import { joinDetails } from '../../utils/bidi';
import { useWorkspaceMoney } from '../documents/useWorkspaceMoney';
import { ListRow, StatusBadge } from '../ui';
import InvoiceStatusBadge from './InvoiceStatusBadge';

type Props = { invoice: InvoiceSummary };

export default function InvoiceRow({ invoice }: Props) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatShortDate } = useFormatters();
  const { formatAmount } = useWorkspaceMoney();
  const { submissionStatus, total } = invoice;
  const dateText = Big(invoice.balance).gt(0)
    ? t('invoices.list.due', { date: formatShortDate(invoice.dueDate) })
    : formatShortDate(invoice.issueDate);

  return (
    <ListRow
      title={invoice.buyerName}
      subtitle={joinDetails([invoice.number, dateText])}
      value={formatAmount(invoice.kind === 'credit_note' ? Big(total).neg() : total)}
      trailing={
        <>
          <InvoiceStatusBadge invoice={invoice} />
          {(submissionStatus === 'pending' || submissionStatus === 'rejected') && (
            <StatusBadge
              label={t(`invoices.submission.${submissionStatus}`)}
              tone={submissionStatus === 'rejected' ? 'danger' : 'neutral'}
            />
          )}
        </>
      }
      onPress={() =>
        navigation.dispatch(StackActions.push('InvoiceDetail', { invoiceId: invoice.id }))
      }
    />
  );
}
