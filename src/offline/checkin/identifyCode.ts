import type { GuestCache } from './GuestCache';
import type { CheckInApi, ScanOutcome, TicketLookup } from './types';

const LOOKUP_TIMEOUT_MS = 2_000;
/** Text that cannot be a token, such as a URL, is refused without asking the server. */
const TOKEN_PATTERN = /^[\w-]{1,64}$/;

/** Asks the server about an unknown `code`. Resolves to null once its guest is in `cache`. */
export async function identifyCode(
  api: CheckInApi,
  eventId: string,
  cache: GuestCache,
  code: string,
): Promise<ScanOutcome | null> {
  if (!TOKEN_PATTERN.test(code)) return { kind: 'invalid' };
  const lookup = await waitForLookup(api.lookUpTicket(eventId, code));
  if (lookup?.guest) cache.addLateGuest(lookup.guest);
  if (cache.findGuest(code)) return null;
  if (lookup?.otherEventName) return { kind: 'wrong_event', eventName: lookup.otherEventName };
  if (lookup) return { kind: 'invalid' };
  return { kind: cache.status === 'ready' ? 'not_in_list' : 'list_incomplete' };
}

/** Resolves to null when `request` fails or takes longer than `LOOKUP_TIMEOUT_MS`. */
function waitForLookup(request: Promise<TicketLookup>): Promise<TicketLookup | null> {
  return new Promise((resolve) => {
    const timeout = setTimeout(() => resolve(null), LOOKUP_TIMEOUT_MS);
    void request.then(resolve, () => resolve(null)).finally(() => clearTimeout(timeout));
  });
}
