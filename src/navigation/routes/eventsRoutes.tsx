import { RootStack } from '../RootStack';

export type EventsParamList = {
  EventForm: { eventId?: string; clientId?: string } | undefined;
};

export const eventsRoutes = <RootStack.Group>{null}</RootStack.Group>;
