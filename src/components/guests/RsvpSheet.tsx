import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { useRecordRsvp } from '../../api/guests';
import { useIsOnline } from '../../hooks/useIsOnline';
import type { CachedGuest } from '../../offline/checkin/types';
import { FormSegmentedField, FormSheet, FormTextField, optionalText } from '../form';
import { AppText, useToast } from '../ui';
import { MAX_NAME_LENGTH } from './guestFormValues';
import { RSVP_STATUSES, type RsvpStatus } from './rsvp';

const rsvpSchema = z.object({
  status: z.enum(RSVP_STATUSES),
  names: z.array(optionalText(MAX_NAME_LENGTH)),
});

type Props = { invitee: CachedGuest; companions: CachedGuest[]; onClose: () => void };

/** Records an answer that the invitee gave by phone or in person. */
export default function RsvpSheet({ invitee, companions, onClose }: Props) {
  const { t } = useTranslation();
  const showToast = useToast();
  const isOnline = useIsOnline();
  const recordRsvp = useRecordRsvp(invitee.id);
  const initialStatus: RsvpStatus = invitee.rsvpStatus === 'declined' ? 'declined' : 'accepted';
  const form = useForm({
    resolver: zodResolver(rsvpSchema),
    defaultValues: {
      status: initialStatus,
      names: Array.from(
        { length: invitee.companionAllowance },
        (_, index) => companions[index]?.name ?? '',
      ),
    },
  });
  const { control } = form;
  const [status, names] = useWatch({ control, name: ['status', 'names'] });

  async function saveAnswer(values: z.output<typeof rsvpSchema>) {
    const companionNames = values.names.flatMap((name) => name ?? []);
    await recordRsvp.mutateAsync({ status: values.status, companionNames });
    showToast(t('guests.rsvp.saved'));
    onClose();
  }

  return (
    <FormSheet
      form={form}
      title={t('guests.rsvp.record')}
      subtitle={invitee.name}
      submitLabel={t('common.actions.save')}
      disabledReason={isOnline ? undefined : t('guests.needs_connection')}
      onClose={onClose}
      onSubmit={saveAnswer}
    >
      <FormSegmentedField
        control={control}
        name="status"
        label={t('guests.rsvp.answer')}
        options={RSVP_STATUSES.map((value) => ({ value, label: t(`guests.rsvp.status.${value}`) }))}
      />
      {status === 'accepted' ? (
        names.map((_, index) => (
          <FormTextField
            key={index}
            control={control}
            name={`names.${index}`}
            label={t('guests.rsvp.companion_number', { number: index + 1 })}
            kind="name"
            nextField={index + 1 < names.length ? `names.${index + 1}` : undefined}
            optional
          />
        ))
      ) : (
        <AppText variant="small" color="textSecondary">
          {t(`guests.rsvp.effect.${status}`)}
        </AppText>
      )}
    </FormSheet>
  );
}
