import { toAsciiDigits } from './digits';

const PLAIN_TEXT_PATTERN = /^[A-Za-z0-9 ]*$/;
const IGNORED_PATTERN = /[\p{M}\p{Cf}\u0640'’]/gu;
const SEPARATOR_PATTERN = /[^\p{L}\p{N}]+/gu;

const EQUIVALENT_LETTERS: Record<string, string> = {
  ٱ: 'ا',
  ى: 'ي',
  ة: 'ه',
  ß: 'ss',
  ø: 'o',
  ł: 'l',
  ı: 'i',
};
const VARIANT_PATTERN = new RegExp(`[${Object.keys(EQUIVALENT_LETTERS).join('')}]`, 'g');

/**
 * Folds case, accents, Arabic diacritics and letter variants; punctuation becomes a space.
 * `server/tarhab/core/search.py` is the server's copy, tested with the same cases.
 */
export function normalizeSearchText(text: string): string {
  if (PLAIN_TEXT_PATTERN.test(text)) return text.toLowerCase().replace(/ +/g, ' ').trim();
  return toAsciiDigits(text.normalize('NFKD').toLowerCase())
    .replace(IGNORED_PATTERN, '')
    .replace(VARIANT_PATTERN, (letter) => EQUIVALENT_LETTERS[letter] ?? letter)
    .replace(SEPARATOR_PATTERN, ' ')
    .trim();
}

/** Returns a predicate: whether an already normalized text contains every word of `query`. */
export function createSearchMatcher(query: string): (normalizedText: string) => boolean {
  const words = normalizeSearchText(query).split(' ');
  return (normalizedText) => words.every((word) => normalizedText.includes(word));
}

/** Filters a short list. For a long one, normalize each text once and use `createSearchMatcher`. */
export function filterBySearch<Item>(
  items: readonly Item[],
  query: string,
  getText: (item: Item) => string,
): readonly Item[] {
  if (query === '') return items;
  const matchesQuery = createSearchMatcher(query);
  return items.filter((item) => matchesQuery(normalizeSearchText(getText(item))));
}
