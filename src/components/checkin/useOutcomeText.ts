import { useTranslation } from 'react-i18next';

import type { Event } from '../../api/events';
import { useTicketTypes } from '../../api/registration';
import { useFormatters } from '../../hooks/useFormatters';
import type { CachedGuest } from '../../offline/checkin/types';
import { isolateText, joinDetails } from '../../utils/bidi';
import { toIsoDate } from '../../utils/dates';
import type { ShownOutcome } from './useScanSession';

/** The three lines of a scan result. */
export function useOutcomeText(outcome: ShownOutcome, event: Event) {
  const { t } = useTranslation();
  const { formatTime, formatDateTime } = useFormatters();
  const ticketTypes = useTicketTypes(event.id).data?.items;
  const refused = t('checkin.result.refused');
  const notChecked = t('checkin.result.not_checked');

  function getTicketName({ ticketTypeId }: CachedGuest) {
    return ticketTypes?.find((ticketType) => ticketType.id === ticketTypeId)?.name;
  }

  function describeFirstTime(time: string) {
    const { timezone } = event;
    return toIsoDate(time, timezone) === toIsoDate(new Date(), timezone)
      ? t('checkin.result.duplicate', { time: formatTime(time, timezone) })
      : t('checkin.result.duplicate_on_day', { time: formatDateTime(time, timezone) });
  }

  function describeFirstDoor({ checkedInByName, checkedInDeviceName }: CachedGuest) {
    if (!checkedInByName) return checkedInDeviceName;
    const member = isolateText(checkedInByName);
    return checkedInDeviceName
      ? t('checkin.result.door_and_member', { door: isolateText(checkedInDeviceName), member })
      : t('checkin.result.member', { member });
  }

  switch (outcome.kind) {
    case 'ok':
      return {
        verdict: t('checkin.result.checked_in'),
        title: outcome.guest.name,
        detail: joinDetails([getTicketName(outcome.guest), outcome.guest.company]),
      };
    case 'duplicate':
      return {
        verdict: describeFirstTime(outcome.checkedInAt),
        title: outcome.guest.name,
        detail: joinDetails([getTicketName(outcome.guest), describeFirstDoor(outcome.guest)]),
      };
    case 'cancelled':
      return {
        verdict: refused,
        title: t('checkin.result.cancelled'),
        detail: t('checkin.result.cancelled_message', { name: isolateText(outcome.guest.name) }),
      };
    case 'wrong_event':
      return {
        verdict: refused,
        title: t('checkin.result.wrong_event'),
        detail: t('checkin.result.wrong_event_message', { event: isolateText(outcome.eventName) }),
      };
    case 'invalid':
    case 'not_in_list':
      return {
        verdict: refused,
        title: t('checkin.result.invalid'),
        detail: t(`checkin.result.${outcome.kind}_message`),
      };
    case 'list_incomplete':
    case 'not_saved':
      return {
        verdict: notChecked,
        title: t(`checkin.result.${outcome.kind}`),
        detail: t(`checkin.result.${outcome.kind}_message`),
      };
  }
}
