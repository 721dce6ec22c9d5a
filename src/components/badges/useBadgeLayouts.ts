import { useEvent } from '../../api/events';
import { useFormatters } from '../../hooks/useFormatters';
import type { CachedGuest } from '../../offline/checkin/types';
import { usePreferencesStore } from '../../stores/preferencesStore';
import { calculateBadgeLayout } from '../../utils/badges/badgeLayout';
import { BADGE_SIZES, resolveBadgeSizeName } from '../../utils/badges/badgeSizes';
import { useTicketTypeName } from '../guests/useTicketTypeName';

export type BadgeHolder = Pick<CachedGuest, 'id' | 'name' | 'company' | 'ticketTypeId' | 'qrToken'>;

/** Lays out badges in this phone's badge size, from saved data alone. */
export function useBadgeLayouts(eventId: string) {
  const event = useEvent(eventId).data;
  const getTicketTypeName = useTicketTypeName(eventId);
  const { formatDateRange, formatDatePattern } = useFormatters();
  const sizeName = resolveBadgeSizeName(usePreferencesStore((state) => state.badgeSize));
  const size = BADGE_SIZES[sizeName];
  const eventDates = event
    ? [
        formatDateRange(event.startAt, event.endAt, event.timezone),
        formatDatePattern(event.endAt, 'yyyy', event.timezone),
      ].join(' ')
    : '';

  function createLayout({ name, company, qrToken, ticketTypeId }: BadgeHolder) {
    const ticketTypeName = getTicketTypeName(ticketTypeId);
    const eventName = event?.name ?? '';
    return calculateBadgeLayout(
      { name, company, qrToken, ticketTypeName, eventName, eventDates },
      size,
    );
  }

  return { sizeName, size, createLayout };
}
