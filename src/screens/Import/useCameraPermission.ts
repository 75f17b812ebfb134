import { useEffect, useState } from 'react';
import { AppState } from 'react-native';

import type { CameraPermission } from '../../device/qrScanner';
import { useDevice } from '../../hooks/useDevice';

interface CameraAccess {
  /** Null until it is known. `unavailable` means that the system gave no answer. */
  permission: CameraPermission | 'unavailable' | null;
  request(): void;
  openSettings(): void;
}

/** Asks on first use, and checks again when the user returns from the system's settings. */
export function useCameraPermission(): CameraAccess {
  const { qrScanner } = useDevice();
  const [permission, setPermission] = useState<CameraAccess['permission']>(null);

  useEffect(() => {
    const setUnavailable = () => setPermission('unavailable');
    qrScanner
      .getPermission()
      .then((current) => (current === 'undetermined' ? qrScanner.requestPermission() : current))
      .then(setPermission, setUnavailable);
    const subscription = AppState.addEventListener('change', (state) => {
      if (state === 'active') qrScanner.getPermission().then(setPermission, setUnavailable);
    });
    return () => subscription.remove();
  }, [qrScanner]);

  function applyAnswer(answer: Promise<CameraPermission>): void {
    answer.then(setPermission, () => setPermission('unavailable'));
  }

  return {
    permission,
    request: () => applyAnswer(qrScanner.requestPermission()),
    openSettings: () => applyAnswer(qrScanner.openSettings().then(qrScanner.getPermission)),
  };
}
