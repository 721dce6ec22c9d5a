import { RootStack } from '../RootStack';

export type TeamParamList = Record<never, never>;

export const teamRoutes = <RootStack.Group>{null}</RootStack.Group>;
