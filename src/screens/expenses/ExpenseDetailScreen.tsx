import { useTranslation } from 'react-i18next';

import { useExpense, useExpenseMutations, type Expense } from '../../api/expenses';
import QueryScreen from '../../components/app/QueryScreen';
import ApprovalActions from '../../components/approvals/ApprovalActions';
import ExpenseDetails from '../../components/expenses/ExpenseDetails';
import { EXPENSE_STATUS_TONES } from '../../components/expenses/expenseStatus';
import ReceiptSection from '../../components/expenses/ReceiptSection';
import { useQueuedAction } from '../../components/sync/useQueuedAction';
import {
  ActionMenu,
  Banner,
  Button,
  Footer,
  ListSkeleton,
  Screen,
  ScreenHeader,
  StatusBadge,
  useConfirm,
} from '../../components/ui';
import { usePermissions } from '../../hooks/usePermissions';
import type { RootScreenProps } from '../../navigation/types';
import type { Queued } from '../../offline/mutations/types';
import { isolateText } from '../../utils/bidi';

export default function ExpenseDetailScreen({
  navigation,
  route,
}: RootScreenProps<'ExpenseDetail'>) {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const runAction = useQueuedAction();
  const { canApprove } = usePermissions();
  const { deleteExpense } = useExpenseMutations();
  const { expenseId } = route.params;
  const expenseQuery = useExpense(expenseId);
  const openForm = () => navigation.navigate('ExpenseForm', { expenseId });

  async function confirmDeletion(expense: Expense) {
    const isConfirmed = await confirm({
      title: t('expenses.delete.title', { category: isolateText(expense.category) }),
      message: t('expenses.delete.message'),
      confirmLabel: t('common.actions.delete'),
      destructive: true,
    });
    if (isConfirmed && (await runAction(deleteExpense(expense), t('expenses.delete.done')))) {
      navigation.goBack();
    }
  }

  function renderActions(expense: Queued<Expense>) {
    const { status } = expense;
    const isLocked = status === 'approved' && !canApprove;
    return (
      <>
        {expense.syncState === 'waiting' ? (
          <StatusBadge label={t('sync.state.waiting')} icon="cloud-upload-outline" />
        ) : (
          <StatusBadge label={t(`expenses.status.${status}`)} tone={EXPENSE_STATUS_TONES[status]} />
        )}
        <ActionMenu
          title={expense.category}
          actions={[
            { label: t('expenses.form.edit_title'), icon: 'pencil-outline', onPress: openForm },
            {
              label: t('expenses.delete.action'),
              icon: 'trash-can-outline',
              destructive: true,
              disabledReason: isLocked ? t('expenses.delete.approved') : undefined,
              onPress: () => confirmDeletion(expense),
            },
          ]}
        />
      </>
    );
  }

  return (
    <QueryScreen
      query={expenseQuery}
      header={<ScreenHeader title={t('expenses.detail.title')} />}
      errorTitle={t('expenses.detail.error')}
      skeleton={<ListSkeleton variant="detail" />}
    >
      {(expense) => (
        <Screen
          header={
            <ScreenHeader
              title={expense.category}
              subtitle={t('expenses.detail.title')}
              actions={renderActions(expense)}
            />
          }
          footer={
            expense.status === 'rejected' && (
              <Footer>
                <Button label={t('expenses.detail.resubmit')} onPress={openForm} />
              </Footer>
            )
          }
          scroll
          onRefresh={expenseQuery.refetch}
        >
          {expense.rejectionReason && (
            <Banner
              tone="danger"
              title={t('expenses.detail.rejection')}
              message={expense.rejectionReason}
            />
          )}
          <ExpenseDetails expense={expense} />
          {canApprove &&
            expense.status === 'pending_approval' &&
            expense.syncState !== 'waiting' && (
              <ApprovalActions
                item={{ kind: 'expense', id: expense.id }}
                title={expense.category}
                canApprove={expense.canApprove}
              />
            )}
          <ReceiptSection expense={expense} />
        </Screen>
      )}
    </QueryScreen>
  );
}
