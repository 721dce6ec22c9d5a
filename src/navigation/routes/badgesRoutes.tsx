import { RootStack } from '../RootStack';

export type BadgesParamList = Record<never, never>;

export const badgesRoutes = <RootStack.Group>{null}</RootStack.Group>;
