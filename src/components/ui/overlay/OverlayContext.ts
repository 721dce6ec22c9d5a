import { createContext, useContext } from 'react';

export type ConfirmOptions = {
  title: string;
  message?: string;
  confirmLabel: string;
  cancelLabel?: string;
  destructive?: boolean;
};

export type ToastTone = 'success' | 'danger' | 'info';
export type ToastMessage = { text: string; tone: ToastTone };

export type OverlayActions = {
  confirm: (options: ConfirmOptions) => Promise<boolean>;
  resolveConfirmation: (isConfirmed: boolean) => void;
  showToast: (text: string, tone?: ToastTone) => void;
  /** Puts `hostId` on top of the host stack and returns the function that removes it. */
  registerHost: (hostId: string) => () => void;
};

type OverlayState = {
  /** Null while no sheet is open. */
  topHostId: string | null;
  confirmation: ConfirmOptions | null;
  toast: ToastMessage | null;
};

export const OverlayActionsContext = createContext<OverlayActions | null>(null);
export const OverlayStateContext = createContext<OverlayState>({
  topHostId: null,
  confirmation: null,
  toast: null,
});

export function useOverlayActions(): OverlayActions {
  const actions = useContext(OverlayActionsContext);
  if (!actions) throw new Error('useOverlayActions must be called inside an OverlayProvider.');
  return actions;
}

/** Returns a function that opens a dialog and resolves to whether the user confirmed. */
export function useConfirm(): OverlayActions['confirm'] {
  return useOverlayActions().confirm;
}

/** Returns a function that shows a toast, by default in the `success` tone. */
export function useToast(): OverlayActions['showToast'] {
  return useOverlayActions().showToast;
}
