import { toAsciiDigits } from './digits';

const ASCII_PATTERN = /^[\x20-\x7e]*$/;
const MARK_PATTERN = /[\p{M}\u0640]/gu;

/** Folds the differences that search ignores. The server's `core/search.py` applies the same rules. */
export function normalizeSearchText(text: string): string {
  const foldedText = ASCII_PATTERN.test(text)
    ? text
    : toAsciiDigits(text.normalize('NFKD').replace(MARK_PATTERN, ''))
        .replace(/ى/g, 'ي')
        .replace(/ة/g, 'ه');
  return foldedText.toLowerCase().replace(/\s+/g, ' ').trim();
}

/** Returns the `items` whose text contains every word of `query`, in any order. */
export function filterBySearch<Item>(
  items: readonly Item[],
  query: string,
  getText: (item: Item) => string,
): readonly Item[] {
  const normalizedQuery = normalizeSearchText(query);
  if (normalizedQuery === '') return items;
  const words = normalizedQuery.split(' ');
  return items.filter((item) => {
    const text = normalizeSearchText(getText(item));
    return words.every((word) => text.includes(word));
  });
}
