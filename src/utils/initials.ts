const ARABIC_LETTER_PATTERN = /[\u0600-\u06ff]/;

/**
 * Returns the initials of the first and last words of `name`, skipping the article "Al-".
 * An Arabic name gives one letter, because two would join into an unintended word.
 */
export function getInitials(name: string): string {
  const letters = name
    .split(/\s+/)
    .flatMap((word) => word.replace(/^[ae]l-/i, '').match(/[\p{L}\p{N}]/u) ?? []);
  const [firstLetter = '', ...otherLetters] = letters;
  if (ARABIC_LETTER_PATTERN.test(firstLetter)) return firstLetter;
  return `${firstLetter}${otherLetters.at(-1) ?? ''}`.toUpperCase();
}
