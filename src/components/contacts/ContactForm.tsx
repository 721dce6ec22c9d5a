import { StackActions, useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  useContactMutations,
  type Contact,
  type ContactFields,
  type ContactKind,
} from '../../api/contacts';
import { pickChangedFields } from '../../offline/mutations/requests';
import { FormScreen, FormSegmentedField } from '../form';
import { useRefusalErrors } from '../sync/useRefusalErrors';
import { useSaveToast } from '../sync/useSaveToast';
import ContactBillingFields from './ContactBillingFields';
import { CONTACT_KINDS } from './contactFormValues';
import ContactIdentityFields from './ContactIdentityFields';
import TagsField from './TagsField';
import { useContactForm } from './useContactForm';

type Props = { kind?: ContactKind; contact?: Contact; mutationId?: string };

export default function ContactForm({ kind = 'client', contact, mutationId }: Props) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const showSaveToast = useSaveToast();
  const { createContact, updateContact } = useContactMutations(mutationId);
  // A refetch must not turn a teammate's change into a difference that this form then reverts.
  const [originalContact] = useState(contact);
  const form = useContactForm(kind, originalContact);
  const { control } = form;
  useRefusalErrors(form, mutationId);

  async function saveContact(fields: ContactFields) {
    if (originalContact) {
      const changes = pickChangedFields(originalContact, fields);
      showSaveToast(await updateContact(originalContact, changes), t('contacts.form.saved'));
      navigation.goBack();
    } else {
      const created = await createContact(fields);
      showSaveToast(created.outcome, t('contacts.form.saved'));
      navigation.dispatch(StackActions.replace('ContactDetail', { contactId: created.contact.id }));
    }
  }

  return (
    <FormScreen
      form={form}
      title={contact ? t('contacts.form.edit_title') : t('contacts.form.new_title')}
      submitLabel={t('contacts.form.save')}
      onSubmit={saveContact}
    >
      <FormSegmentedField
        control={control}
        name="kind"
        label={t('contacts.fields.kind')}
        options={CONTACT_KINDS.map((value) => ({ value, label: t(`contacts.kind.${value}`) }))}
      />
      <ContactIdentityFields control={control} />
      <TagsField control={control} />
      <ContactBillingFields control={control} />
    </FormScreen>
  );
}
