import { useTranslation } from 'react-i18next';

import { useExpense } from '../../api/expenses';
import QueryScreen from '../../components/app/QueryScreen';
import ExpenseForm from '../../components/expenses/ExpenseForm';
import { ScreenHeader } from '../../components/ui';
import type { RootScreenProps } from '../../navigation/types';

export default function ExpenseFormScreen({ route }: RootScreenProps<'ExpenseForm'>) {
  const { t } = useTranslation();
  const { eventId, expenseId, mutationId } = route.params ?? {};
  const expenseQuery = useExpense(expenseId, mutationId);

  if (!expenseId) return <ExpenseForm eventId={eventId} />;
  return (
    <QueryScreen
      query={expenseQuery}
      header={<ScreenHeader title={t('expenses.form.edit_title')} />}
      errorTitle={t('expenses.detail.error')}
    >
      {(expense) => <ExpenseForm expense={expense} mutationId={mutationId} />}
    </QueryScreen>
  );
}
