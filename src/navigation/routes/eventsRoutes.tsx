import EventFormScreen from '../../screens/events/EventFormScreen';
import { RootStack } from '../RootStack';

export type EventsParamList = {
  EventForm: { eventId?: string; clientId?: string } | undefined;
};

export const eventsRoutes = (
  <RootStack.Group>
    <RootStack.Screen name="EventForm" component={EventFormScreen} />
  </RootStack.Group>
);
