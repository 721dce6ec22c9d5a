import { useTranslation } from 'react-i18next';

import { useTask } from '../../api/tasks';
import QueryScreen from '../../components/app/QueryScreen';
import ApprovalActions from '../../components/approvals/ApprovalActions';
import TaskHeaderActions from '../../components/tasks/TaskHeaderActions';
import TaskMoveActions from '../../components/tasks/TaskMoveActions';
import TaskSummary from '../../components/tasks/TaskSummary';
import { Banner, Screen, ScreenHeader } from '../../components/ui';
import { usePermissions } from '../../hooks/usePermissions';
import { useCurrentMember } from '../../hooks/useSession';
import type { RootScreenProps } from '../../navigation/types';

export default function TaskDetailScreen({ route }: RootScreenProps<'TaskDetail'>) {
  const { t } = useTranslation();
  const member = useCurrentMember();
  const { canManageEvents, canApprove } = usePermissions();
  const taskQuery = useTask(route.params.taskId);
  const title = t('tasks.detail.title');

  return (
    <QueryScreen
      query={taskQuery}
      header={<ScreenHeader title={title} />}
      errorTitle={t('tasks.detail.error')}
    >
      {(task) => {
        const isOwnTask = task.assigneeId === member.id;
        const canMove = isOwnTask || canManageEvents;
        const isDecidable = canApprove && task.status === 'awaiting_approval' && !task.syncState;
        const actions = canManageEvents && <TaskHeaderActions task={task} />;
        return (
          <Screen
            scroll
            header={<ScreenHeader title={title} actions={actions} />}
            footer={canMove && <TaskMoveActions task={task} />}
            onRefresh={taskQuery.refetch}
          >
            <TaskSummary task={task} />
            {isDecidable && (
              <ApprovalActions
                item={{ kind: 'task', id: task.id }}
                title={task.title}
                canApprove={!isOwnTask}
              />
            )}
            {!canMove && <Banner message={t('tasks.detail.read_only')} />}
          </Screen>
        );
      }}
    </QueryScreen>
  );
}
