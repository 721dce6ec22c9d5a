import { useTranslation } from 'react-i18next';

import { useEvent } from '../../api/events';
import type { Audience } from '../../api/messages';
import { useTicketTypes } from '../../api/registration';
import { Field, FilterChips, SelectField } from '../ui';

const AUDIENCES: Audience[] = ['all', 'not_checked_in', 'ticket_type', 'checked_in'];
const INVITATION_AUDIENCES: Audience[] = [
  'rsvp_pending',
  'rsvp_accepted',
  'rsvp_declined',
  ...AUDIENCES,
];

export type AudienceChoice = { audience: Audience; ticketTypeId?: string };

type Props = {
  eventId: string;
  value: AudienceChoice;
  onChange: (value: AudienceChoice) => void;
};

export default function AudienceField({ eventId, value, onChange }: Props) {
  const { t } = useTranslation();
  const ticketTypes = useTicketTypes(eventId).data?.items ?? [];
  const audiences = useEvent(eventId).data?.isInvitationOnly ? INVITATION_AUDIENCES : AUDIENCES;

  return (
    <>
      <Field label={t('messages.compose.audience')}>
        <FilterChips
          label={t('messages.compose.audience')}
          options={audiences.map((audience) => ({
            value: audience,
            label: t(`messages.audience.${audience}`),
          }))}
          value={value.audience}
          onChange={(audience) =>
            onChange({
              audience,
              ticketTypeId: audience === 'ticket_type' ? ticketTypes[0]?.id : undefined,
            })
          }
        />
      </Field>
      {value.audience === 'ticket_type' && (
        <SelectField
          label={t('messages.audience.ticket_type')}
          options={ticketTypes.map(({ id, name }) => ({ value: id, label: name }))}
          value={value.ticketTypeId}
          onChange={(ticketTypeId) => onChange({ ...value, ticketTypeId })}
        />
      )}
    </>
  );
}
