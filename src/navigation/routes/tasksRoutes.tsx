import { RootStack } from '../RootStack';

export type TasksParamList = Record<never, never>;

export const tasksRoutes = <RootStack.Group>{null}</RootStack.Group>;
