import { useEffect, useState } from 'react';
import { AppState } from 'react-native';

import { useDevice } from '../../hooks/useDevice';

/** True until the first answer. It is read again on each return from the system settings. */
export function useHasBackgroundAccess(): boolean {
  const { location } = useDevice();
  const [hasAccess, setHasAccess] = useState(true);

  useEffect(() => {
    const readAccess = (): void =>
      void location.getAccess().then(({ background }) => setHasAccess(background === 'granted'));
    readAccess();
    const subscription = AppState.addEventListener('change', readAccess);
    return () => subscription.remove();
  }, [location]);

  return hasAccess;
}
