import { RootStack } from '../RootStack';

export type ExpensesParamList = Record<never, never>;

export const expensesRoutes = <RootStack.Group>{null}</RootStack.Group>;
