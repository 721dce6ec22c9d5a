import { useTranslation } from 'react-i18next';

import { useTask } from '../../api/tasks';
import QueryScreen from '../../components/app/QueryScreen';
import TaskForm from '../../components/tasks/TaskForm';
import { ScreenHeader } from '../../components/ui';
import type { RootScreenProps } from '../../navigation/types';

export default function TaskFormScreen({ route }: RootScreenProps<'TaskForm'>) {
  const { t } = useTranslation();
  const { taskId, eventId, mutationId } = route.params;
  const taskQuery = useTask(taskId, mutationId);

  if (!taskId) return <TaskForm eventId={eventId} />;
  return (
    <QueryScreen
      query={taskQuery}
      header={<ScreenHeader title={t('tasks.form.edit_title')} />}
      errorTitle={t('tasks.detail.error')}
    >
      {(task) => <TaskForm task={task} mutationId={mutationId} />}
    </QueryScreen>
  );
}
