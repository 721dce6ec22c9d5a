import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useEvent } from '../../api/events';
import { useCreateGuest, useUpdateGuest, type Guest } from '../../api/guests';
import type { FormField, TicketType } from '../../api/registration';
import { useIsOnline } from '../../hooks/useIsOnline';
import { isolateText } from '../../utils/bidi';
import {
  FormNumberField,
  FormScreen,
  FormSelectField,
  FormSwitchField,
  FormTextField,
} from '../form';
import { SectionHeader, useToast } from '../ui';
import AnswerField from './AnswerField';
import {
  buildDefaultValues,
  guestSchema,
  isCompanyField,
  selectChanges,
  type GuestFormOutput,
} from './guestFormValues';
import { useTicketTypeOptions } from './useTicketTypeOptions';

type Props = {
  eventId: string;
  /** Absent for a new guest. */
  guest?: Guest;
  ticketTypes: TicketType[];
  formFields: FormField[];
};

export default function GuestForm({ eventId, guest, ticketTypes, formFields: fields }: Props) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const showToast = useToast();
  const isOnline = useIsOnline();
  const createGuest = useCreateGuest(eventId);
  const updateGuest = useUpdateGuest();
  const ticketTypeOptions = useTicketTypeOptions(ticketTypes, guest?.ticketTypeId);
  // The inputs are fixed when the form opens; a refetch must not add one that has no value.
  const [formFields] = useState(fields);
  const [defaultValues] = useState(() => buildDefaultValues(guest, ticketTypes, formFields));
  const form = useForm({ resolver: zodResolver(guestSchema), defaultValues });
  const { control } = form;
  const hasEmail = useWatch({ control, name: 'email' }).trim() !== '';
  const questions = formFields.filter((field) => !isCompanyField(field));
  const isInvitationOnly = useEvent(eventId).data?.isInvitationOnly ?? false;
  const isInvitee = guest ? !!guest.rsvpStatus && !guest.hostGuestId : isInvitationOnly;

  async function saveGuest(values: GuestFormOutput) {
    const changes = selectChanges(values, defaultValues, formFields);
    if (guest) {
      await updateGuest.mutateAsync({ id: guest.id, ...changes });
      showToast(t('guests.form.saved'));
    } else {
      const { name, ticketTypeId, sendTicket } = values;
      await createGuest.mutateAsync({ ...changes, name, ticketTypeId, sendTicket });
      showToast(t('guests.form.added', { name: isolateText(name) }));
    }
    navigation.goBack();
  }

  return (
    <FormScreen
      form={form}
      title={t(guest ? 'guests.form.edit_title' : 'guests.form.add_title')}
      submitLabel={t(guest ? 'common.actions.save' : 'guests.form.add_title')}
      disabledReason={isOnline ? undefined : t('guests.needs_connection')}
      onSubmit={saveGuest}
    >
      <FormTextField
        control={control}
        name="name"
        label={t('guests.form.name')}
        kind="name"
        autoFocus={!guest}
        nextField="email"
      />
      <FormTextField
        control={control}
        name="email"
        label={t('guests.form.email')}
        kind="email"
        autoComplete="off"
        nextField="phone"
        optional
      />
      <FormTextField
        control={control}
        name="phone"
        label={t('guests.form.phone')}
        kind="phone"
        autoComplete="off"
        nextField="company"
        optional
      />
      <FormTextField
        control={control}
        name="company"
        label={t('guests.form.company')}
        hint={t('guests.form.company_hint')}
        kind="name"
        optional
      />
      <FormSelectField
        control={control}
        name="ticketTypeId"
        label={t('guests.form.ticket_type')}
        options={ticketTypeOptions}
      />
      {isInvitee && (
        <FormNumberField
          control={control}
          name="companionAllowance"
          label={t('guests.form.allowance')}
          hint={t('guests.form.allowance_hint')}
        />
      )}
      <FormTextField
        control={control}
        name="note"
        label={t('guests.form.note')}
        hint={t('guests.form.note_hint')}
        optional
      />
      <FormSwitchField control={control} name="isVip" label={t('guests.status.vip')} />
      {!guest && hasEmail && (
        <FormSwitchField
          control={control}
          name="sendTicket"
          label={t(isInvitee ? 'guests.form.send_invitation' : 'guests.form.send_ticket')}
        />
      )}
      {questions.length > 0 && <SectionHeader title={t('guests.form.questions')} />}
      {questions.map((field) => (
        <AnswerField
          key={field.id}
          control={control}
          field={field}
          savedAnswer={guest?.answers[field.id]}
        />
      ))}
    </FormScreen>
  );
}
