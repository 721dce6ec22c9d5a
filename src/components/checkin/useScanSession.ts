import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { createCodeFilter } from '../../offline/checkin/createCodeFilter';
import type { CachedGuest, ScanOutcome, WalkInDetails } from '../../offline/checkin/types';
import { useCheckIn } from '../../offline/checkin/useCheckIn';
import type { ScanFeedbackKind } from '../../services/ScanFeedback';
import { useServices } from '../../services/ServicesContext';
import { useToast } from '../ui';

/** A result is then removed, so that it cannot be taken for the next guest's. */
const RESULT_DURATION_MS = 20_000;

export type ShownOutcome = ScanOutcome | { kind: 'not_saved' };

export function getFeedbackKind({ kind }: ShownOutcome): ScanFeedbackKind {
  if (kind === 'ok') return 'success';
  return kind === 'duplicate' || kind === 'list_incomplete' ? 'warning' : 'failure';
}

/** Turns camera frames and taps into the result on screen, with its vibration and sound. */
export function useScanSession(eventId: string) {
  const { t } = useTranslation();
  const { scanFeedback, crashReporter } = useServices();
  const showToast = useToast();
  const { scanCode, checkIn, registerWalkIn, undoCheckIn, canUndo } = useCheckIn(eventId);
  const [isNewScan] = useState(createCodeFilter);
  const [result, setResult] = useState<{ id: number; outcome: ShownOutcome } | null>(null);
  const [decidingCount, setDecidingCount] = useState(0);
  const [isNewTap, setTapFilter] = useState(createCodeFilter);
  const resultCount = useRef(0);

  useEffect(() => {
    if (!result) return undefined;
    const timeout = setTimeout(() => setResult(null), RESULT_DURATION_MS);
    return () => clearTimeout(timeout);
  }, [result]);

  async function showOutcome(decision: Promise<ScanOutcome | null>) {
    setResult(null);
    setDecidingCount((count) => count + 1);
    const outcome = await decision.catch((error: unknown): ShownOutcome => {
      crashReporter.recordError(error);
      return { kind: 'not_saved' };
    });
    setDecidingCount((count) => count - 1);
    if (!outcome) return;
    resultCount.current += 1;
    setResult({ id: resultCount.current, outcome });
    scanFeedback.playHaptic(getFeedbackKind(outcome));
    scanFeedback.playSound(getFeedbackKind(outcome));
  }

  function readCode(code: string) {
    if (isNewScan(code, Date.now())) void showOutcome(scanCode(code));
  }

  function checkInGuest(guest: CachedGuest) {
    // A repeated tap would replace the guest's green result with an amber one.
    if (isNewTap(guest.id, Date.now())) void showOutcome(checkIn(guest));
  }

  /** The scanned guest's result stays on screen, and shows the party's new count. */
  async function checkInParty(guests: CachedGuest[]) {
    try {
      await Promise.all(guests.map(checkIn));
      scanFeedback.playHaptic('success');
    } catch {
      showToast(t('checkin.list.storage_full'), 'danger');
    }
  }

  /** Rejects if storage is full, so that the form keeps its input. */
  async function admitWalkIn(details: WalkInDetails) {
    const outcome = await registerWalkIn(details).catch((error: unknown) => {
      throw new Error(t('checkin.list.storage_full'), { cause: error });
    });
    await showOutcome(Promise.resolve(outcome));
  }

  async function undoGuest(guest: CachedGuest) {
    try {
      await undoCheckIn(guest);
      setResult(null);
      setTapFilter(createCodeFilter);
      showToast(t('checkin.toast.undone'));
    } catch {
      showToast(t('checkin.list.storage_full'), 'danger');
    }
  }

  return {
    result,
    isDeciding: decidingCount > 0,
    readCode,
    checkInGuest,
    checkInParty,
    admitWalkIn,
    undoGuest,
    canUndo,
  };
}

export type ScanSession = ReturnType<typeof useScanSession>;
