import { RootStack } from '../RootStack';

export type RegistrationParamList = Record<never, never>;

export const registrationRoutes = <RootStack.Group>{null}</RootStack.Group>;
