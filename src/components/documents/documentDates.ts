import { addDays } from 'date-fns';

import { toIsoDate, toZonedDate } from '../../utils/dates';

/** Returns the ISO date that is `dayCount` days after today in `timeZone`. */
export function getDateFromToday(dayCount: number, timeZone: string): string {
  return toIsoDate(addDays(toZonedDate(new Date(), timeZone), dayCount), timeZone);
}
