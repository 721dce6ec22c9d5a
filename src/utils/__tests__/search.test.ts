import cases from '../../../server/tests/cases/search.json';
import { filterBySearch, normalizeSearchText } from '../search';
import { findSuggestions } from '../suggestions';

test.each(cases)('normalizes $text as the server does', ({ text, normalized }) => {
  expect(normalizeSearchText(text)).toBe(normalized);
});

test.each([
  ['اسامه يحيي', 'أسامة يحيى'],
  ['علي', 'عَلِي حسن'],
  ['muller', 'Jörg Müller'],
  ['mul jo', 'Jörg Müller'],
])('the query %s finds only %s', (query, expected) => {
  const names = ['أسامة يحيى', 'عَلِي حسن', 'Jörg Müller'];

  expect(filterBySearch(names, query, (name) => name)).toEqual([expected]);
});

describe('findSuggestions', () => {
  test('returns the first four distinct matches', () => {
    const venues = ['Hall 1', 'Hall 1', 'Studio', 'Hall 2', 'Hall 3', 'Hall 4', 'Hall 5'];

    expect(findSuggestions(venues, 'hall')).toEqual(['Hall 1', 'Hall 2', 'Hall 3', 'Hall 4']);
  });

  test('returns nothing once a candidate has been chosen', () => {
    expect(findSuggestions(['Hall 1', 'Hall 12'], 'Hall 1')).toEqual([]);
  });
});
