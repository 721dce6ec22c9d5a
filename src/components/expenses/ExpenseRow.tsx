import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import type { Expense } from '../../api/expenses';
import { useFormatters } from '../../hooks/useFormatters';
import { useWorkspace } from '../../hooks/useSession';
import type { Queued } from '../../offline/mutations/types';
import { joinDetails } from '../../utils/bidi';
import SyncLabel from '../sync/SyncLabel';
import { AppText, ListRow } from '../ui';
import { getCategoryIcon } from './expenseCategories';
import { EXPENSE_STATUS_TONES } from './expenseStatus';

type Props = {
  expense: Queued<Expense>;
  /** Names the event in place of the vendor, for a list across events. */
  showsEvent?: boolean;
};

export default function ExpenseRow({ expense, showsEvent = false }: Props) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { currency } = useWorkspace();
  const { formatAmount, formatShortDate } = useFormatters();
  const { vendor, status, syncState } = expense;
  const context = showsEvent ? expense.eventName : (vendor?.company ?? vendor?.name);

  return (
    <ListRow
      title={expense.category}
      subtitle={
        syncState === 'upload_pending'
          ? t('sync.state.upload_pending')
          : joinDetails([context, formatShortDate(expense.expenseDate)])
      }
      icon={getCategoryIcon(expense.category)}
      value={formatAmount(expense.amount, currency)}
      trailing={
        syncState === 'waiting' ? (
          <SyncLabel state={syncState} />
        ) : (
          <AppText variant="label" color={EXPENSE_STATUS_TONES[status]} align="end">
            {t(`expenses.status.${status}`)}
          </AppText>
        )
      }
      onPress={() => navigation.navigate('ExpenseDetail', { expenseId: expense.id })}
    />
  );
}
