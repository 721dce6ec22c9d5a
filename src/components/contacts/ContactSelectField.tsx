import { useState } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useContact, useContacts, type Contact, type ContactKind } from '../../api/contacts';
import { joinDetails } from '../../utils/bidi';
import { FormSelectField } from '../form';
import type { FormFieldProps } from '../form/types';
import NewContactSheet from './NewContactSheet';

const OFFERED_KINDS: Record<'client' | 'vendor', ContactKind[]> = {
  client: ['client', 'lead'],
  vendor: ['vendor'],
};

type Props<Values extends FieldValues, Output> = FormFieldProps<Values, Output> & {
  kind: keyof typeof OFFERED_KINDS;
  disabled?: boolean;
  /** Runs after the user picks or adds a contact. */
  onSelect?: (contact: Contact) => void;
};

/** Stores a contact's id. It searches, adds a new contact in place, and works offline. */
export default function ContactSelectField<Values extends FieldValues, Output>({
  kind,
  onSelect,
  ...fieldProps
}: Props<Values, Output>) {
  const { t } = useTranslation();
  const { field } = useController({ control: fieldProps.control, name: fieldProps.name });
  const [search, setSearch] = useState('');
  const [isAdding, setIsAdding] = useState(false);
  const contacts = useContacts({ kind: OFFERED_KINDS[kind], search });
  const selectedContact = useContact(field.value || undefined);

  function selectContact(contact: Contact | undefined) {
    if (!contact) return;
    field.onChange(contact.id);
    onSelect?.(contact);
  }

  return (
    <>
      <FormSelectField
        {...fieldProps}
        options={contacts.items.map((contact) => ({
          value: contact.id,
          label: contact.name,
          description: joinDetails([
            contact.company,
            contact.kind !== kind && t(`contacts.kind.${contact.kind}`),
          ]),
        }))}
        selectedLabel={selectedContact.data?.name}
        emptyTitle={contacts.error?.message ?? t(`contacts.empty.${kind}.title`)}
        action={{ label: t(`contacts.new.${kind}`), onPress: () => setIsAdding(true) }}
        onSearchChange={setSearch}
        onEndReached={contacts.onEndReached}
        onSelect={(contactId) => selectContact(contacts.items.find(({ id }) => id === contactId))}
      />
      <NewContactSheet
        kind={kind}
        visible={isAdding}
        onCreate={selectContact}
        onClose={() => setIsAdding(false)}
      />
    </>
  );
}
