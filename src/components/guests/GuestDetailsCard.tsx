import { useTranslation } from 'react-i18next';

import type { Event } from '../../api/events';
import { useGuest } from '../../api/guests';
import { useFormFields, type FormField } from '../../api/registration';
import { useFormatters } from '../../hooks/useFormatters';
import type { CachedGuest } from '../../offline/checkin/types';
import { isolateLtr } from '../../utils/bidi';
import { getLocalizedText } from '../../utils/localizedText';
import { AppText, Card, LabelValueRow, SectionHeader } from '../ui';
import { isCompanyField } from './guestFormValues';
import { useTicketTypeName } from './useTicketTypeName';

type Props = { event: Event; guest: CachedGuest };

/** Contact details come from the cache. Answers are not in it, so they need a connection. */
export default function GuestDetailsCard({ event, guest }: Props) {
  const { t } = useTranslation();
  const { language, formatPhone, formatDateTime } = useFormatters();
  const { data: record, error } = useGuest(guest.id);
  const formFields = useFormFields(event.id).data;
  const ticketTypeName = useTicketTypeName(event.id)(guest.ticketTypeId);
  // The company is already shown under the name.
  const allFields = [...(formFields?.items ?? []), ...(formFields?.removedItems ?? [])].filter(
    (field) => !isCompanyField(field),
  );

  function formatAnswer({ id, kind }: FormField): string | null {
    const answer = record?.answers[id];
    if (typeof answer === 'boolean') return t(answer ? 'guests.detail.yes' : 'guests.detail.no');
    if (typeof answer !== 'string') return null;
    if (kind === 'phone') return formatPhone(answer);
    return kind === 'email' ? isolateLtr(answer) : answer;
  }

  const rows = [
    { key: 'note', label: t('guests.form.note'), value: guest.note },
    { key: 'email', label: t('guests.form.email'), value: guest.email && isolateLtr(guest.email) },
    { key: 'phone', label: t('guests.form.phone'), value: guest.phone && formatPhone(guest.phone) },
    {
      key: 'ticket',
      label: t('guests.form.ticket_type'),
      // A valid ticket has its own card.
      value: guest.status === 'cancelled' ? ticketTypeName : null,
    },
    ...allFields.map((field) => ({
      key: field.id,
      label: getLocalizedText(field.label, language),
      value: formatAnswer(field),
    })),
    {
      key: 'registered',
      label: t('guests.detail.registered_at'),
      value: record && formatDateTime(record.createdAt, event.timezone),
    },
  ];
  const areAnswersMissing = !record && !!error && allFields.length > 0;

  if (!areAnswersMissing && !rows.some(({ value }) => value)) return null;
  return (
    <>
      <SectionHeader title={t('guests.detail.details')} />
      <Card>
        {rows.map(({ key, label, value }) =>
          value ? <LabelValueRow key={key} label={label} value={value} /> : null,
        )}
        {areAnswersMissing && (
          <AppText variant="small" color="textSecondary">
            {t('guests.detail.answers_unavailable')}
          </AppText>
        )}
      </Card>
    </>
  );
}
