import type { Schemas } from '../../api/sendRequest';

export type SyncedGuest = Schemas['SyncedGuest'];
/** With daily check-in, the `checkedIn` fields are null until the guest's first scan of today. */
export type CachedGuest = SyncedGuest & { searchText: string };
export type GuestChanges = Schemas['GuestChanges'];
export type DailyCheckIn = Schemas['DailyCheckIn'];
export type TicketLookup = Schemas['TicketLookupResult'];
export type ScannerDevice = Required<Schemas['ScannerReport']>;
type WalkIn = Required<Schemas['WalkIn']>;
export type UploadedScan = Required<Omit<Schemas['UploadedScan'], 'walkIn'>> & { walkIn?: WalkIn };

/** `paymentDue` is shown on this phone until the server has the guest. */
export type QueuedWalkIn = WalkIn & { paymentDue: boolean };
export type WalkInDetails = Omit<QueuedWalkIn, 'id'>;

/** A scan or an undo, with the names that this phone shows until the server has it. */
export interface QueuedScan extends UploadedScan {
  memberId: string;
  memberName: string;
  /** On every scan of a walk-in until the server has the guest, so upload order has no effect. */
  walkIn?: QueuedWalkIn;
}

export type GuestState = 'checkedIn' | 'notYet' | 'cancelled';
export type GuestFilter = 'all' | GuestState;
export type GuestCounts = Record<GuestFilter, number>;

/** `missing`: never downloaded. `partial`: the download is unfinished, or a file was damaged. */
export type GuestListStatus = 'loading' | 'missing' | 'partial' | 'ready';

/** What the scanner shows for a code. */
export type ScanOutcome =
  | { kind: 'ok' | 'cancelled'; guest: CachedGuest }
  | { kind: 'duplicate'; guest: CachedGuest; checkedInAt: string }
  | { kind: 'wrong_event'; eventName: string }
  /** `not_in_list`: the server could not be asked. `list_incomplete`: nor can the list tell. */
  | { kind: 'invalid' | 'not_in_list' | 'list_incomplete' };

/** The server's check-in operations. Each rejects with an `ApiError`. */
export interface CheckInApi {
  uploadScans(scans: UploadedScan[], signal: AbortSignal): Promise<unknown>;
  fetchChanges(eventId: string, cursor: string | null, signal: AbortSignal): Promise<GuestChanges>;
  lookUpTicket(eventId: string, qrToken: string): Promise<TicketLookup>;
}

/** The part of AsyncStorage that check-in uses. */
export interface KeyValueStorage {
  getAllKeys(): Promise<readonly string[]>;
  getItem(key: string): Promise<string | null>;
  multiGet(keys: readonly string[]): Promise<readonly (readonly [string, string | null])[]>;
  setItem(key: string, value: string): Promise<void>;
  multiRemove(keys: readonly string[]): Promise<void>;
}
