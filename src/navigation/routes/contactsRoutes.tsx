import { RootStack } from '../RootStack';

export type ContactsParamList = {
  ContactDetail: { contactId: string };
  ContactForm: { contactId?: string; kind?: 'lead' | 'client' | 'vendor' } | undefined;
};

export const contactsRoutes = <RootStack.Group>{null}</RootStack.Group>;
