import { useNavigation } from '@react-navigation/native';
import Big from 'big.js';
import { useTranslation } from 'react-i18next';

import type { Expense } from '../../api/expenses';
import { useFormatters } from '../../hooks/useFormatters';
import { useWorkspace } from '../../hooks/useSession';
import { isolateLtr, isolateText } from '../../utils/bidi';
import {
  AppText,
  Avatar,
  Card,
  LabelValueRow,
  ListRow,
  Row,
  RowGroup,
  Stat,
  SummaryCard,
} from '../ui';

type Props = { expense: Expense };

export default function ExpenseDetails({ expense }: Props) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { currency } = useWorkspace();
  const { formatMoney, formatDate } = useFormatters();
  const { amount, vatAmount, vendor, eventId, supplierInvoiceNumber } = expense;

  return (
    <>
      <SummaryCard label={t('expenses.fields.amount')} value={formatMoney(amount, currency)}>
        <Row wrap gap="md">
          <Stat onBrand label={t('expenses.fields.vat')} value={formatMoney(vatAmount, currency)} />
          <Stat
            onBrand
            label={t('expenses.fields.total')}
            value={formatMoney(Big(amount).plus(vatAmount), currency)}
          />
        </Row>
      </SummaryCard>
      <RowGroup>
        <ListRow
          title={expense.eventName}
          subtitle={t('expenses.fields.event')}
          icon="calendar-star"
          onPress={() => navigation.navigate('EventHome', { eventId })}
        />
        {vendor && (
          <ListRow
            title={vendor.company ?? vendor.name}
            subtitle={t('expenses.fields.vendor')}
            leading={<Avatar name={vendor.company ?? vendor.name} />}
            onPress={() => navigation.navigate('ContactDetail', { contactId: vendor.id })}
          />
        )}
      </RowGroup>
      <Card>
        {expense.description && <AppText selectable>{isolateText(expense.description)}</AppText>}
        <LabelValueRow label={t('expenses.fields.date')} value={formatDate(expense.expenseDate)} />
        {supplierInvoiceNumber && (
          <LabelValueRow
            label={t('expenses.fields.supplier_invoice_number')}
            value={isolateLtr(supplierInvoiceNumber)}
          />
        )}
        <LabelValueRow label={t('expenses.detail.added_by')} value={expense.creatorName} />
        {expense.status === 'approved' && (
          <LabelValueRow
            label={t('expenses.detail.approval')}
            value={expense.approverName ?? t('approvals.not_needed')}
          />
        )}
      </Card>
    </>
  );
}
