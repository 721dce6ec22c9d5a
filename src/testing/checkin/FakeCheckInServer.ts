import type {
  SyncedGuest,
  CheckInApi,
  DailyCheckIn,
  GuestChanges,
  UploadedScan,
  WalkInDetails,
} from '../../offline/checkin/types';

export function buildGuest(index: number, fields: Partial<SyncedGuest> = {}): SyncedGuest {
  return {
    id: `guest-${index}`,
    qrToken: `token-${index}`,
    name: `Guest ${index}`,
    company: null,
    email: null,
    phone: null,
    ticketTypeId: 'ticket-type-1',
    status: 'registered',
    paymentDue: false,
    badgePrinted: false,
    isVip: false,
    note: null,
    rsvpStatus: null,
    hostGuestId: null,
    companionAllowance: 0,
    isWalkIn: false,
    isOverCapacity: false,
    erased: false,
    checkedInBy: null,
    checkedInByName: null,
    checkedInDeviceName: null,
    checkedInAt: null,
    ...fields,
  };
}

export function buildGuests(count: number): SyncedGuest[] {
  return Array.from({ length: count }, (_item, index) => buildGuest(index));
}

export function buildWalkInDetails(fields: Partial<WalkInDetails> = {}): WalkInDetails {
  return {
    name: 'Rana Haddad',
    company: null,
    phone: null,
    email: null,
    ticketTypeId: null,
    paymentDue: false,
    ...fields,
  };
}

/** A feed of guest changes for one phone. The browser tests cover the real server's rules. */
export class FakeCheckInServer implements CheckInApi {
  readonly scans = new Map<string, UploadedScan>();
  readonly uploadSizes: number[] = [];
  sentGuestCount = 0;
  clockOffsetMs = 0;
  dailyCheckIn: DailyCheckIn | null = null;
  private epoch = 0;

  /** `changes` is every version of every guest, oldest first. */
  constructor(
    private changes: SyncedGuest[],
    private readonly pageSize = 1000,
  ) {}

  putGuests(...guests: SyncedGuest[]): void {
    this.changes.push(...guests);
  }

  restoreBackup(guests: SyncedGuest[]): void {
    this.epoch += 1;
    this.changes = guests;
  }

  async uploadScans(scans: UploadedScan[]): Promise<void> {
    this.uploadSizes.push(scans.length);
    for (const scan of scans.filter(({ id }) => !this.scans.has(id))) {
      this.scans.set(scan.id, scan);
      const { qrToken, walkIn } = scan;
      const newGuest = walkIn && buildGuest(0, { id: walkIn.id, name: walkIn.name, qrToken });
      const guest = this.findGuest(qrToken) ?? newGuest;
      if (guest && scan.result === 'ok') this.putGuests({ ...guest, checkedInAt: scan.scannedAt });
      if (guest && scan.result === 'undo') this.putGuests({ ...guest, checkedInAt: null });
    }
  }

  async fetchChanges(_eventId: string, cursor?: string | null): Promise<GuestChanges> {
    const [epoch, offset = 0] = cursor?.split('.').map(Number) ?? [];
    const isReset = epoch !== this.epoch;
    const start = isReset ? 0 : offset;
    const items = this.changes.slice(start, start + this.pageSize);
    this.sentGuestCount += items.length;
    return {
      items,
      isReset,
      dailyCheckIn: this.dailyCheckIn,
      nextCursor: `${this.epoch}.${start + items.length}`,
      hasMore: start + items.length < this.changes.length,
      serverTime: new Date(Date.now() + this.clockOffsetMs).toISOString(),
    };
  }

  async lookUpTicket(_eventId: string, qrToken: string) {
    return { guest: this.findGuest(qrToken) ?? null, otherEventName: null };
  }

  private findGuest(qrToken: string): SyncedGuest | undefined {
    return this.changes.filter((guest) => guest.qrToken === qrToken).at(-1);
  }
}
