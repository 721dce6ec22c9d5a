import type { Scan } from '../../api/checkin';
import type { Tone } from '../../theme';
import type { IconName } from '../ui/Icon';

type ScanKind = Scan['result'] | 'wrong_event' | 'cancelled_admission';

/** The icon and tone of a row in a list of scans. The label is `checkin.scans.<kind>`. */
export const SCAN_APPEARANCES: Record<ScanKind, { icon: IconName; tone: Tone }> = {
  ok: { icon: 'check', tone: 'success' },
  duplicate: { icon: 'repeat', tone: 'warning' },
  invalid: { icon: 'close', tone: 'danger' },
  cancelled: { icon: 'close', tone: 'danger' },
  wrong_event: { icon: 'close', tone: 'danger' },
  cancelled_admission: { icon: 'alert-outline', tone: 'danger' },
  voided: { icon: 'check', tone: 'neutral' },
  undo: { icon: 'undo', tone: 'neutral' },
  undo_refused: { icon: 'undo', tone: 'warning' },
};

export function getScanKind(scan: Scan): ScanKind {
  if (scan.isCancelledAdmission) return 'cancelled_admission';
  return scan.isWrongEvent ? 'wrong_event' : scan.result;
}
