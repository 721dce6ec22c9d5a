import { RootStack } from '../RootStack';

export type CheckinParamList = {
  Scanner: { eventId: string };
  CommandCenter: { eventId: string };
};

export const checkinRoutes = <RootStack.Group>{null}</RootStack.Group>;
