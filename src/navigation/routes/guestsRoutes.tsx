import { RootStack } from '../RootStack';

export type GuestsParamList = {
  GuestDetail: { eventId: string; guestId: string };
};

export const guestsRoutes = <RootStack.Group>{null}</RootStack.Group>;
