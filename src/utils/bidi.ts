const LEFT_TO_RIGHT_ISOLATE = '\u2066';
const FIRST_STRONG_ISOLATE = '\u2068';
const POP_DIRECTIONAL_ISOLATE = '\u2069';

/** Keeps a phone number, email address, URL or document number left-to-right in Arabic text. */
export function isolateLtr(text: string): string {
  return `${LEFT_TO_RIGHT_ISOLATE}${text}${POP_DIRECTIONAL_ISOLATE}`;
}

/** Stops user-entered `text` in either script from reordering the text around it. */
export function isolateText(text: string): string {
  return `${FIRST_STRONG_ISOLATE}${text}${POP_DIRECTIONAL_ISOLATE}`;
}

/** Joins the non-empty `parts` with a middle dot. Each part keeps its own direction. */
export function joinDetails(parts: readonly (string | null | undefined | false)[]): string {
  return parts.flatMap((part) => (part ? [isolateText(part)] : [])).join(' · ');
}

const ARABIC_LETTER = /[\u0621-\u064a]/;
const LATIN_LETTER = /[a-z]/i;
const ISOLATE_START = /[\u2066-\u2068]/;

/** The direction of text in a single script. Null for mixed text, digits and isolated parts. */
export function getTextDirection(text: string): 'ltr' | 'rtl' | null {
  const hasArabic = ARABIC_LETTER.test(text);
  if (ISOLATE_START.test(text) || hasArabic === LATIN_LETTER.test(text)) return null;
  return hasArabic ? 'rtl' : 'ltr';
}
