import type { CachedGuest, QueuedScan, ScanOutcome } from './types';

export function decideScan(guest: CachedGuest): Extract<ScanOutcome, { guest: CachedGuest }> {
  if (guest.status === 'cancelled') return { kind: 'cancelled', guest };
  const { checkedInAt } = guest;
  return checkedInAt === null ? { kind: 'ok', guest } : { kind: 'duplicate', guest, checkedInAt };
}

/**
 * Returns `guest` as it will be once the server has `scans`, ignoring what precedes `todayStart`.
 * Times are compared as text, because the phone and the server write them in UTC with milliseconds.
 */
export function applyScans(
  guest: CachedGuest,
  scans: readonly QueuedScan[],
  todayStart: string | null,
): CachedGuest {
  if (todayStart === null) return scans.reduce(applyScan, guest);
  const isFromEarlierDay = guest.checkedInAt !== null && guest.checkedInAt < todayStart;
  return scans
    .filter((scan) => scan.scannedAt >= todayStart)
    .reduce(applyScan, isFromEarlierDay ? clearCheckIn(guest) : guest);
}

function clearCheckIn(guest: CachedGuest): CachedGuest {
  return {
    ...guest,
    checkedInAt: null,
    checkedInBy: null,
    checkedInByName: null,
    checkedInDeviceName: null,
  };
}

function applyScan(guest: CachedGuest, scan: QueuedScan): CachedGuest {
  const isEarliest = guest.checkedInAt === null || scan.scannedAt < guest.checkedInAt;
  if (scan.result === 'undo' && !isEarliest) return clearCheckIn(guest);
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
