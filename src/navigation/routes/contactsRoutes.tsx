import type { ContactKind } from '../../api/contacts';
import { RootStack } from '../RootStack';

export type ContactsParamList = {
  ContactDetail: { contactId: string };
  ContactForm: { contactId?: string; kind?: ContactKind; mutationId?: string } | undefined;
  NoteForm: { contactId: string; mutationId?: string };
};

export const contactsRoutes = <RootStack.Group>{null}</RootStack.Group>;
