import { useTranslation } from 'react-i18next';

import { useContact } from '../../api/contacts';
import QueryScreen from '../../components/app/QueryScreen';
import ContactForm from '../../components/contacts/ContactForm';
import { ScreenHeader } from '../../components/ui';
import type { RootScreenProps } from '../../navigation/types';

export default function ContactFormScreen({ route }: RootScreenProps<'ContactForm'>) {
  const { t } = useTranslation();
  const { contactId, kind, mutationId } = route.params ?? {};
  const contactQuery = useContact(contactId, mutationId);

  if (!contactId) return <ContactForm kind={kind} />;
  return (
    <QueryScreen
      query={contactQuery}
      header={<ScreenHeader title={t('contacts.form.edit_title')} />}
      errorTitle={t('contacts.detail.error')}
    >
      {(contact) => <ContactForm contact={contact} mutationId={mutationId} />}
    </QueryScreen>
  );
}
