import { buildSearchText } from '../../utils/searchText';
import type { CachedGuest, SyncedGuest } from './types';

/** The search text is built here, because sending it would add a third to the download. */
export function toCachedGuest(guest: SyncedGuest): CachedGuest {
  const { name, company, email, phone } = guest;
  return { ...guest, searchText: buildSearchText([name, company, email], phone) };
}
