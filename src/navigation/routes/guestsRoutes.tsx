import GuestImportScreen from '../../screens/guest_import/GuestImportScreen';
import ContactGuestsScreen from '../../screens/guests/ContactGuestsScreen';
import GuestDetailScreen from '../../screens/guests/GuestDetailScreen';
import GuestFormScreen from '../../screens/guests/GuestFormScreen';
import { RootStack } from '../RootStack';

export type GuestsParamList = {
  GuestDetail: { eventId: string; guestId: string };
  /** Without `guestId` it adds a guest. */
  GuestForm: { eventId: string; guestId?: string };
  ContactGuests: { eventId: string };
  GuestImport: { eventId: string };
};

export const guestsRoutes = (
  <RootStack.Group>
    <RootStack.Screen name="GuestDetail" component={GuestDetailScreen} />
    <RootStack.Screen name="GuestForm" component={GuestFormScreen} />
    <RootStack.Screen name="ContactGuests" component={ContactGuestsScreen} />
    <RootStack.Screen name="GuestImport" component={GuestImportScreen} />
  </RootStack.Group>
);
