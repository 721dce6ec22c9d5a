import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import WorkspaceTabHeader from '../../components/app/WorkspaceTabHeader';
import ApprovalList from '../../components/approvals/ApprovalList';
import MyExpenseList from '../../components/expenses/MyExpenseList';
import MyTaskList from '../../components/tasks/MyTaskList';
import { FloatingActionButton, ListToolbar, Screen, SegmentedControl } from '../../components/ui';
import { usePendingApprovalCount } from '../../hooks/usePendingApprovalCount';
import { usePermissions } from '../../hooks/usePermissions';

type Segment = 'tasks' | 'approvals' | 'expenses';

export default function TasksHomeScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { canApprove, canManageEvents } = usePermissions();
  const approvalCount = usePendingApprovalCount();
  const [selectedSegment, setSelectedSegment] = useState<Segment>('tasks');
  const approvalsLabel =
    approvalCount > 0
      ? t('approvals.title_with_count', { total: approvalCount })
      : t('approvals.title');
  const options: { value: Segment; label: string }[] = [
    { value: 'tasks', label: t('tasks.mine.title') },
    canApprove
      ? { value: 'approvals', label: approvalsLabel }
      : { value: 'expenses', label: t('tasks.my_expenses') },
  ];
  // A change of role can remove the selected segment.
  const segment = options.find(({ value }) => value === selectedSegment)?.value ?? 'tasks';

  const floatingActions = {
    tasks: canManageEvents && (
      <FloatingActionButton
        label={t('tasks.form.new_title')}
        onPress={() => navigation.navigate('TaskForm', {})}
      />
    ),
    approvals: null,
    expenses: (
      <FloatingActionButton
        label={t('tasks.add_expense')}
        onPress={() => navigation.navigate('ExpenseForm', {})}
      />
    ),
  };

  return (
    <Screen
      header={<WorkspaceTabHeader title={t('app.tabs.tasks')} />}
      floatingAction={floatingActions[segment]}
    >
      <ListToolbar>
        <SegmentedControl
          label={t('app.tabs.tasks')}
          options={options}
          value={segment}
          onChange={setSelectedSegment}
        />
      </ListToolbar>
      {segment === 'tasks' && <MyTaskList />}
      {segment === 'approvals' && <ApprovalList />}
      {segment === 'expenses' && <MyExpenseList />}
    </Screen>
  );
}
