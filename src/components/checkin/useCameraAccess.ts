import { useEffect, useState } from 'react';
import { AppState } from 'react-native';

import type { CameraPermission } from '../../services/QrScanner';
import { useServices } from '../../services/ServicesContext';

/** Why the camera cannot be used. */
export type CameraProblem = Exclude<CameraPermission, 'granted'> | 'failed';

/** Asks for the camera when the scanner opens, and checks again on a return from Settings. */
export function useCameraAccess() {
  const { qrScanner, crashReporter } = useServices();
  const [state, setState] = useState<CameraProblem | 'granted' | 'checking'>('checking');

  useEffect(() => {
    const showFailure = () => setState('failed');
    qrScanner
      .getPermission()
      .then((current) => (current === 'undetermined' ? qrScanner.requestPermission() : current))
      .then(setState, showFailure);
    const subscription = AppState.addEventListener('change', (appState) => {
      if (appState === 'active') qrScanner.getPermission().then(setState, showFailure);
    });
    return () => subscription.remove();
  }, [qrScanner]);

  function reportFailure(error: unknown) {
    crashReporter.recordError(error);
    setState('failed');
  }

  function resolveProblem() {
    const attempt =
      state === 'denied' ? qrScanner.openSettings() : qrScanner.requestPermission().then(setState);
    attempt.catch(reportFailure);
  }

  return { state, reportFailure, resolveProblem };
}
