import { useEffect, useMemo, useRef, useState, type ReactNode } from 'react';
import { AccessibilityInfo, Keyboard } from 'react-native';

import {
  OverlayActionsContext,
  OverlayStateContext,
  type ConfirmOptions,
  type OverlayActions,
  type ToastMessage,
} from './OverlayContext';
import OverlayHost from './OverlayHost';

const TOAST_DURATIONS_MS = { success: 3000, info: 4000, danger: 6000 };

type Props = { children: ReactNode };

/**
 * Owns the confirmation dialog and the toast. iOS cannot present a Modal beside an open one, so
 * both are plain views, drawn by the topmost OverlayHost: the root's, or that of an open Sheet.
 */
export default function OverlayProvider({ children }: Props) {
  const [hostIds, setHostIds] = useState<string[]>([]);
  const [confirmation, setConfirmation] = useState<ConfirmOptions | null>(null);
  const [toast, setToast] = useState<ToastMessage | null>(null);
  const resolveRef = useRef<(isConfirmed: boolean) => void>(undefined);

  const actions = useMemo<OverlayActions>(
    () => ({
      confirm(options) {
        resolveRef.current?.(false);
        Keyboard.dismiss();
        setConfirmation(options);
        return new Promise((resolve) => {
          resolveRef.current = resolve;
        });
      },
      resolveConfirmation(isConfirmed) {
        setConfirmation(null);
        resolveRef.current?.(isConfirmed);
      },
      showToast(text, tone = 'success') {
        setToast({ text, tone });
        AccessibilityInfo.announceForAccessibility(text);
      },
      registerHost(hostId) {
        setHostIds((ids) => [...ids, hostId]);
        return () => setHostIds((ids) => ids.filter((id) => id !== hostId));
      },
    }),
    [],
  );

  useEffect(() => {
    if (!toast) return;
    const timer = setTimeout(() => setToast(null), TOAST_DURATIONS_MS[toast.tone]);
    return () => clearTimeout(timer);
  }, [toast]);

  const state = useMemo(
    () => ({ topHostId: hostIds.at(-1) ?? null, confirmation, toast }),
    [hostIds, confirmation, toast],
  );

  return (
    <OverlayActionsContext value={actions}>
      <OverlayStateContext value={state}>
        <OverlayHost hostId={null}>{children}</OverlayHost>
      </OverlayStateContext>
    </OverlayActionsContext>
  );
}
