import { normalizeSearchText } from '../../utils/search';
import type { IconName } from '../ui';

/** The categories that are suggested after the workspace's own. */
export const STANDARD_CATEGORIES = [
  'catering',
  'venue',
  'sound',
  'decor',
  'printing',
  'transport',
  'photography',
  'staffing',
] as const;

// A category is free text, so its icon comes from English and normalized Arabic keywords.
const ICON_PATTERNS: [RegExp, IconName][] = [
  [/cater|food|coffee|meal|ضيافه|طعام|قهوه/, 'silverware-fork-knife'],
  [/venue|hall|قاعه/, 'office-building-outline'],
  [/sound|light|audio|صوت|اضاءه/, 'speaker'],
  [/decor|flower|ديكور|ورد|زهور/, 'flower-outline'],
  [/print|sign|طباعه|مطبوعات/, 'printer-outline'],
  [/transport|taxi|travel|نقل|مواصلات/, 'van-passenger'],
  [/photo|video|تصوير/, 'camera-outline'],
  [/staff|usher|security|منظم|حراسه/, 'account-group-outline'],
];

export function getCategoryIcon(category: string): IconName {
  const text = normalizeSearchText(category);
  return ICON_PATTERNS.find(([pattern]) => pattern.test(text))?.[1] ?? 'receipt-text-outline';
}
