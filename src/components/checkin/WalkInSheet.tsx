import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import type { Event } from '../../api/events';
import { useTicketTypes } from '../../api/registration';
import { usePermissions } from '../../hooks/usePermissions';
import type { GuestCounts, WalkInDetails } from '../../offline/checkin/types';
import {
  FormSelectField,
  FormSheet,
  FormTextField,
  optionalEmail,
  optionalPhone,
  optionalText,
  requiredText,
} from '../form';
import { findDefaultTicketType, useTicketTypeOptions } from '../guests/useTicketTypeOptions';
import { Banner } from '../ui';

const MAX_NAME_LENGTH = 120;

const walkInSchema = z.object({
  name: requiredText(MAX_NAME_LENGTH),
  company: optionalText(MAX_NAME_LENGTH),
  phone: optionalPhone(),
  email: optionalEmail(),
  ticketTypeId: optionalText(),
});

type Props = {
  event: Event;
  counts: GuestCounts;
  onRegister: (details: WalkInDetails) => Promise<void>;
  onClose: () => void;
};

/** Registers and checks in a guest without a ticket. At a full event only a manager can. */
export default function WalkInSheet({ event, counts, onRegister, onClose }: Props) {
  const { t } = useTranslation();
  const { canManageEvents } = usePermissions();
  const ticketTypes = useTicketTypes(event.id).data?.items ?? [];
  const ticketTypeOptions = useTicketTypeOptions(ticketTypes);
  const form = useForm({
    resolver: zodResolver(walkInSchema),
    defaultValues: {
      name: '',
      company: '',
      phone: '',
      email: '',
      ticketTypeId: findDefaultTicketType(ticketTypes)?.id ?? '',
    },
  });
  const { control } = form;
  const seatCount = event.capacity - (counts.all - counts.cancelled);
  const isFull = seatCount <= 0;

  async function registerWalkIn(values: z.output<typeof walkInSchema>) {
    const ticketType = ticketTypes.find(({ id }) => id === values.ticketTypeId);
    await onRegister({ ...values, paymentDue: ticketType?.isPaid ?? false });
    onClose();
  }

  return (
    <FormSheet
      form={form}
      title={t('checkin.walk_in.title')}
      subtitle={isFull ? undefined : t('checkin.walk_in.seats_left', { seats: seatCount })}
      submitLabel={t(
        isFull && canManageEvents ? 'checkin.walk_in.submit_full' : 'checkin.walk_in.submit',
      )}
      disabledReason={isFull && !canManageEvents ? t('checkin.walk_in.full_staff') : undefined}
      onClose={onClose}
      onSubmit={registerWalkIn}
    >
      {isFull && (
        <Banner
          tone="warning"
          title={t('checkin.walk_in.full')}
          message={t('checkin.walk_in.full_message', { capacity: event.capacity })}
        />
      )}
      <FormTextField
        control={control}
        name="name"
        label={t('guests.form.name')}
        kind="name"
        nextField="company"
        autoFocus={!isFull}
      />
      <FormTextField
        control={control}
        name="company"
        label={t('guests.form.company')}
        nextField="phone"
        optional
      />
      <FormTextField
        control={control}
        name="phone"
        label={t('guests.form.phone')}
        kind="phone"
        nextField="email"
        optional
      />
      <FormTextField
        control={control}
        name="email"
        label={t('guests.form.email')}
        kind="email"
        optional
      />
      {ticketTypes.length > 1 && (
        <FormSelectField
          control={control}
          name="ticketTypeId"
          label={t('guests.form.ticket_type')}
          options={ticketTypeOptions}
        />
      )}
    </FormSheet>
  );
}
