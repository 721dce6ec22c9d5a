import { useTranslation } from 'react-i18next';

import type { Event } from '../../api/events';
import { useFormatters } from '../../hooks/useFormatters';
import type { CachedGuest } from '../../offline/checkin/types';
import { isolateText, joinDetails } from '../../utils/bidi';
import { toIsoDate } from '../../utils/dates';
import { useTicketTypeName } from '../guests/useTicketTypeName';
import type { ShownOutcome } from './useScanSession';

/** The three lines of a scan result. */
export function useOutcomeText(outcome: ShownOutcome, event: Event) {
  const { t } = useTranslation();
  const { formatTime, formatDateTime } = useFormatters();
  const getTicketTypeName = useTicketTypeName(event.id);
  const refused = t('checkin.result.refused');
  const notChecked = t('checkin.result.not_checked');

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
        detail: joinDetails([getTicketTypeName(outcome.guest.ticketTypeId), outcome.guest.company]),
      };
    case 'duplicate':
      return {
        verdict: describeFirstTime(outcome.checkedInAt),
        title: outcome.guest.name,
        detail: joinDetails([
          getTicketTypeName(outcome.guest.ticketTypeId),
          describeFirstDoor(outcome.guest),
        ]),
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
