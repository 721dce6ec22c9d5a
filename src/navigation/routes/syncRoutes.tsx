import { RootStack } from '../RootStack';

export type SyncParamList = Record<never, never>;

export const syncRoutes = <RootStack.Group>{null}</RootStack.Group>;
