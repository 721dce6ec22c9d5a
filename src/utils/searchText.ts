import { normalizeSearchText } from './search';

/** The text in which a record is searched on the phone. `phone` is found in both dialing forms. */
export function buildSearchText(texts: readonly (string | null)[], phone: string | null): string {
  const text = normalizeSearchText(texts.join(' '));
  if (!phone) return text;
  // A calling code has one to three digits, and the local form replaces it with 0.
  return `${text} 00${phone.slice(1)} 0${phone.slice(2)} 0${phone.slice(3)} 0${phone.slice(4)}`;
}
