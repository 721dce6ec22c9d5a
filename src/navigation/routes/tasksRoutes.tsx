import ApprovalsScreen from '../../screens/approvals/ApprovalsScreen';
import TaskDetailScreen from '../../screens/tasks/TaskDetailScreen';
import TaskFormScreen from '../../screens/tasks/TaskFormScreen';
import { RootStack } from '../RootStack';

export type TasksParamList = {
  TaskDetail: { taskId: string };
  TaskForm: { taskId?: string; eventId?: string; mutationId?: string };
  Approvals: { eventId: string };
};

export const tasksRoutes = (
  <RootStack.Group>
    <RootStack.Screen name="TaskDetail" component={TaskDetailScreen} />
    <RootStack.Screen name="TaskForm" component={TaskFormScreen} />
    <RootStack.Screen name="Approvals" component={ApprovalsScreen} />
  </RootStack.Group>
);
