import type { CachedGuest, QueuedScan, ScanOutcome } from './types';

export function decideScan(guest: CachedGuest): Extract<ScanOutcome, { guest: CachedGuest }> {
  if (guest.status === 'cancelled') return { kind: 'cancelled', guest };
  const { checkedInAt } = guest;
  return checkedInAt === null ? { kind: 'ok', guest } : { kind: 'duplicate', guest, checkedInAt };
}

/**
 * Returns `guest` as it will be once the server has `scan`. Times are compared as text, because
 * both the phone and the server write them in UTC with milliseconds.
 */
export function applyScan(guest: CachedGuest, scan: QueuedScan): CachedGuest {
  const isEarliest = guest.checkedInAt === null || scan.scannedAt < guest.checkedInAt;
  if (scan.result === 'undo' && !isEarliest) {
    return {
      ...guest,
      checkedInAt: null,
      checkedInBy: null,
      checkedInByName: null,
      checkedInDeviceName: null,
    };
  }
  const isAdmission = scan.result === 'ok' || scan.result === 'duplicate';
  if (isAdmission && isEarliest && guest.status === 'registered') {
    return {
      ...guest,
      checkedInAt: scan.scannedAt,
      checkedInBy: scan.memberId,
      checkedInByName: scan.memberName,
      checkedInDeviceName: scan.deviceName,
    };
  }
  return guest;
}
