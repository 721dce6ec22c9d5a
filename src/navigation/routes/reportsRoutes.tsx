import { RootStack } from '../RootStack';

export type ReportsParamList = Record<never, never>;

export const reportsRoutes = <RootStack.Group>{null}</RootStack.Group>;
