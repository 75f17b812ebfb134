import { useEffect, useState } from 'react';

import { isApiConfigured } from '../services/api/client';
import { loadSession, useSessionStore } from '../stores/sessionStore';
import { useSessionStorage } from './useSessionStorage';

type InitialRouteName = 'SignIn' | 'Tours';

/** Loads the session and returns the first route, or null while it is not yet known. */
export function useInitialRouteName(): InitialRouteName | null {
  const storage = useSessionStorage();
  const [routeName, setRouteName] = useState<InitialRouteName | null>(null);

  useEffect(() => {
    void loadSession(storage)
      .catch((error) => console.warn('loadSession failed, so the app starts signed out.', error))
      .then(() => {
        const { isSignInDue } = useSessionStore.getState();
        setRouteName(isSignInDue && isApiConfigured() ? 'SignIn' : 'Tours');
      });
  }, [storage]);

  return routeName;
}
