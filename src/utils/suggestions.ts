import { filterBySearch } from './search';

const MAX_SUGGESTIONS = 4;

/** Returns the first distinct `candidates` that match `text`, and none once `text` is one of them. */
export function findSuggestions(candidates: readonly string[], text: string): readonly string[] {
  if (candidates.includes(text.trim())) return [];
  return filterBySearch([...new Set(candidates)], text, (candidate) => candidate).slice(
    0,
    MAX_SUGGESTIONS,
  );
}
