import { useTranslation } from 'react-i18next';

import {
  useContactMutations,
  type Contact,
  type ContactFields,
  type ContactKind,
} from '../../api/contacts';
import { useWorkspace } from '../../hooks/useSession';
import { FormSheet, FormVatNumberField } from '../form';
import ContactIdentityFields from './ContactIdentityFields';
import { useContactForm } from './useContactForm';

type Props = {
  kind: ContactKind;
  visible: boolean;
  onCreate: (contact: Contact) => void;
  onClose: () => void;
};

/** Adds a contact without leaving the form that needs it. */
export default function NewContactSheet({ kind, visible, onCreate, onClose }: Props) {
  const { t } = useTranslation();
  const { country } = useWorkspace();
  const { createContact } = useContactMutations();
  const form = useContactForm(kind);

  async function saveContact(fields: ContactFields) {
    const { contact } = await createContact(fields);
    onCreate(contact);
    onClose();
  }

  return (
    <FormSheet
      form={form}
      visible={visible}
      title={t(`contacts.new.${kind}`)}
      submitLabel={t('contacts.form.save')}
      onSubmit={saveContact}
      onClose={onClose}
    >
      <ContactIdentityFields control={form.control} />
      <FormVatNumberField
        control={form.control}
        name="vatNumber"
        label={t('settings.legal.vat_number')}
        country={country}
        optional
      />
    </FormSheet>
  );
}
