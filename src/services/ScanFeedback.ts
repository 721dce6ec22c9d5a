export type ScanFeedbackKind = 'success' | 'warning' | 'failure';

/** A distinct vibration and sound for each kind of scan result. A failure to play is ignored. */
export interface ScanFeedback {
  playHaptic(kind: ScanFeedbackKind): void;
  playSound(kind: ScanFeedbackKind): void;
}
