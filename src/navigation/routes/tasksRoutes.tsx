import { RootStack } from '../RootStack';

export type TasksParamList = { Approvals: undefined };

export const tasksRoutes = <RootStack.Group>{null}</RootStack.Group>;
