import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useEventExpenses } from '../../api/expenses';
import { PagedList } from '../ui';
import ExpenseRow from './ExpenseRow';

type Props = { eventId: string; header?: ReactNode };

export default function EventExpenseList({ eventId, header }: Props) {
  const { t } = useTranslation();
  const expenses = useEventExpenses(eventId);

  return (
    <PagedList
      {...expenses}
      header={header}
      keyExtractor={(expense) => expense.id}
      renderItem={(expense) => <ExpenseRow expense={expense} />}
      errorTitle={t('expenses.list.error')}
      empty={{
        compact: true,
        icon: 'receipt-text-outline',
        title: t('expenses.list.empty_title'),
        message: t('expenses.list.event_empty_message'),
      }}
    />
  );
}
