import {
  endOfMonth,
  endOfQuarter,
  format,
  parseISO,
  startOfMonth,
  startOfQuarter,
  startOfYear,
  subMonths,
  subQuarters,
} from 'date-fns';

const PRESET_BOUNDS = {
  last_6_months: (today: Date) => [startOfMonth(subMonths(today, 5)), today],
  this_year: (today: Date) => [startOfYear(today), today],
  last_month: (today: Date) => [startOfMonth(subMonths(today, 1)), endOfMonth(subMonths(today, 1))],
  last_quarter: (today: Date) => [
    startOfQuarter(subQuarters(today, 1)),
    endOfQuarter(subQuarters(today, 1)),
  ],
} satisfies Record<string, (today: Date) => [Date, Date]>;

export type PeriodPreset = keyof typeof PRESET_BOUNDS;

export const PERIOD_PRESETS = Object.keys(PRESET_BOUNDS) as PeriodPreset[];

/** Returns the first and last day of `preset` as ISO dates, given the ISO date `today`. */
export function getPresetPeriod(preset: PeriodPreset, today: string): { from: string; to: string } {
  const [firstDay, lastDay] = PRESET_BOUNDS[preset](parseISO(today));
  return { from: format(firstDay, 'yyyy-MM-dd'), to: format(lastDay, 'yyyy-MM-dd') };
}
