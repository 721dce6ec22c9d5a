import type { ContactKind } from '../../api/contacts';
import ContactDetailScreen from '../../screens/contacts/ContactDetailScreen';
import ContactFormScreen from '../../screens/contacts/ContactFormScreen';
import NoteFormScreen from '../../screens/contacts/NoteFormScreen';
import { RootStack } from '../RootStack';

export type ContactsParamList = {
  ContactDetail: { contactId: string };
  ContactForm: { contactId?: string; kind?: ContactKind; mutationId?: string } | undefined;
  NoteForm: { contactId: string; mutationId?: string };
};

export const contactsRoutes = (
  <RootStack.Group>
    <RootStack.Screen
      name="ContactDetail"
      component={ContactDetailScreen}
      getId={({ params }) => params.contactId}
    />
    <RootStack.Screen name="ContactForm" component={ContactFormScreen} />
    <RootStack.Screen name="NoteForm" component={NoteFormScreen} />
  </RootStack.Group>
);
