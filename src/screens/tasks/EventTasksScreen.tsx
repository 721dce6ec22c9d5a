import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useEventTasks } from '../../api/tasks';
import TaskBoard from '../../components/tasks/TaskBoard';
import TaskCard from '../../components/tasks/TaskCard';
import { Banner, FloatingActionButton, PagedList, Screen } from '../../components/ui';
import { useCurrentEvent } from '../../hooks/useCurrentEvent';
import { usePermissions } from '../../hooks/usePermissions';

export default function EventTasksScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { id: eventId } = useCurrentEvent();
  const { canManageEvents } = usePermissions();
  const tasks = useEventTasks(eventId);
  const addTask = {
    label: t('tasks.form.new_title'),
    icon: 'plus',
    onPress: () => navigation.navigate('TaskForm', { eventId }),
  } as const;
  const addExpense = {
    label: t('tasks.add_expense'),
    icon: 'receipt-text-plus-outline',
    onPress: () => navigation.navigate('ExpenseForm', { eventId }),
  } as const;

  return (
    <Screen floatingAction={<FloatingActionButton {...(canManageEvents ? addTask : addExpense)} />}>
      {tasks.items.length > 0 ? (
        <>
          {tasks.error && (
            <Banner
              fullWidth
              message={tasks.error.message}
              action={{ label: t('common.actions.retry'), onPress: tasks.onRetry }}
            />
          )}
          <TaskBoard tasks={tasks.items} onRefresh={tasks.onRefresh} />
        </>
      ) : (
        <PagedList
          {...tasks}
          variant="cards"
          errorTitle={t('tasks.list_error')}
          keyExtractor={(task) => task.id}
          renderItem={(task) => <TaskCard task={task} />}
          empty={{
            icon: 'checkbox-marked-circle-outline',
            title: t('tasks.board.empty_title'),
            message: canManageEvents
              ? t('tasks.board.empty_message')
              : t('tasks.board.staff_empty_message'),
            action: canManageEvents ? { ...addTask, label: t('tasks.form.create') } : undefined,
          }}
        />
      )}
    </Screen>
  );
}
