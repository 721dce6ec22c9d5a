import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useOwnExpenses } from '../../api/expenses';
import { PagedList } from '../ui';
import ExpenseRow from './ExpenseRow';

export default function MyExpenseList() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const expenses = useOwnExpenses();

  return (
    <PagedList
      {...expenses}
      keyExtractor={(expense) => expense.id}
      renderItem={(expense) => <ExpenseRow expense={expense} showsEvent />}
      errorTitle={t('expenses.list.error')}
      empty={{
        icon: 'receipt-text-outline',
        title: t('expenses.list.empty_title'),
        message: t('expenses.list.own_empty_message'),
        action: {
          label: t('expenses.list.add_first'),
          icon: 'plus',
          onPress: () => navigation.navigate('ExpenseForm', {}),
        },
      }}
    />
  );
}
