import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { useAddContactsAsGuests } from '../../api/guests';
import { useTicketTypes } from '../../api/registration';
import { FormSelectField, FormSheet, FormSwitchField, requiredText } from '../form';
import { useToast } from '../ui';
import { useSendTicketsLabel } from './useSendTicketsLabel';
import { findDefaultTicketType, useTicketTypeOptions } from './useTicketTypeOptions';

const ticketOptionsSchema = z.object({ ticketTypeId: requiredText(), sendTickets: z.boolean() });

type Props = { eventId: string; contactIds: string[]; onClose: () => void; onAdded: () => void };

export default function ContactGuestsSheet({ eventId, contactIds, onClose, onAdded }: Props) {
  const { t } = useTranslation();
  const showToast = useToast();
  const ticketTypes = useTicketTypes(eventId).data?.items ?? [];
  const sendTicketsLabel = useSendTicketsLabel(eventId);
  const ticketTypeOptions = useTicketTypeOptions(ticketTypes);
  const addContacts = useAddContactsAsGuests(eventId);
  const form = useForm({
    resolver: zodResolver(ticketOptionsSchema),
    defaultValues: {
      ticketTypeId: findDefaultTicketType(ticketTypes)?.id ?? '',
      sendTickets: false,
    },
  });

  async function addGuests(values: z.output<typeof ticketOptionsSchema>) {
    const { addedCount, duplicateCount } = await addContacts.mutateAsync({ contactIds, ...values });
    const messages = [
      addedCount > 0 && t('guests.added_count', { count: addedCount }),
      duplicateCount > 0 && t('guests.contacts.duplicate_count', { count: duplicateCount }),
    ];
    showToast(messages.filter(Boolean).join(' · '), addedCount > 0 ? 'success' : 'info');
    onAdded();
  }

  return (
    <FormSheet
      form={form}
      title={t('guests.contacts.tickets_title')}
      submitLabel={t('guests.contacts.add_count', { count: contactIds.length })}
      onClose={onClose}
      onSubmit={addGuests}
    >
      <FormSelectField
        control={form.control}
        name="ticketTypeId"
        label={t('guests.form.ticket_type')}
        options={ticketTypeOptions}
      />
      <FormSwitchField
        control={form.control}
        name="sendTickets"
        label={sendTicketsLabel}
        hint={t('guests.contacts.send_tickets_hint')}
      />
    </FormSheet>
  );
}
