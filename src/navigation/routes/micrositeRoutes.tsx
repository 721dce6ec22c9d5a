import { RootStack } from '../RootStack';

export type MicrositeParamList = Record<never, never>;

export const micrositeRoutes = <RootStack.Group>{null}</RootStack.Group>;
