import { isolateLtr } from './bidi';

// Each pattern captures the calling code and the digit groups of a country's mobile numbers.
const GROUPING_PATTERNS = [
  /^(\+966|\+971)(\d{2})(\d{3})(\d{4})$/,
  /^(\+965|\+968|\+973|\+974)(\d{4})(\d{4})$/,
  /^(\+962)(\d)(\d{4})(\d{4})$/,
  /^(\+1|\+20|\+90|\+964)(\d{3})(\d{3})(\d{4})$/,
  /^(\+44)(\d{4})(\d{6})$/,
];

/** Groups the digits of an E.164 number for an input, where direction marks do not belong. */
export function groupPhoneDigits(phone: string): string {
  const pattern = GROUPING_PATTERNS.find((candidate) => candidate.test(phone));
  return pattern?.exec(phone)?.slice(1).join(' ') ?? phone;
}

/** Formats an E.164 number for display. It stays on one line, left-to-right in Arabic text. */
export function formatPhone(phone: string): string {
  return isolateLtr(groupPhoneDigits(phone).replace(/ /g, '\u00a0'));
}
