import { useRef, useState } from 'react';

import { playHaptic } from '../../components/haptics';
import { httpSyncApi } from '../../services/sync/httpSyncApi';
import { hasStatus } from '../../services/sync/syncApi';
import type { NewSession } from '../../stores/sessionStore';
import { showSnackbar } from '../../stores/snackbarStore';
import { CODE_LENGTH, explainRefusedCode, explainRequestError } from './signInRules';

interface CodeEntry {
  code: string;
  error: string | undefined;
  /** When the current code was sent, in milliseconds since the epoch. */
  sentTime: number;
  /** True once the current code has expired or used up its attempts. */
  isCodeSpent: boolean;
  pendingRequest: 'verify' | 'resend' | null;
  /** Verifies the code as soon as it is complete. */
  changeCode: (code: string) => void;
  verifyCode: () => void;
  resendCode: () => void;
}

export function useCodeEntry(
  email: string,
  onVerified: (session: NewSession) => Promise<void>,
): CodeEntry {
  const [code, setCode] = useState('');
  const [error, setError] = useState<string>();
  const [sentTime, setSentTime] = useState(Date.now);
  const [isCodeSpent, setIsCodeSpent] = useState(false);
  const [pendingRequest, setPendingRequest] = useState<CodeEntry['pendingRequest']>(null);
  const attemptCount = useRef(0);

  async function runRequest(name: 'verify' | 'resend', request: () => Promise<void>) {
    if (pendingRequest !== null) return;
    setPendingRequest(name);
    setError(undefined);
    try {
      await request();
    } catch (requestError) {
      playHaptic('error');
      if (hasStatus(requestError, 400)) showRefusal();
      else setError(explainRequestError(requestError));
    } finally {
      setPendingRequest(null);
    }
  }

  function showRefusal() {
    attemptCount.current++;
    const refusal = explainRefusedCode(attemptCount.current, Date.now() - sentTime);
    setCode('');
    setError(refusal.message);
    setIsCodeSpent(refusal.isCodeSpent);
  }

  function submitCode(value: string) {
    if (value.length < CODE_LENGTH) return setError('Enter all six digits.');
    void runRequest('verify', async () => {
      await onVerified({ ...(await httpSyncApi.verifyCode(email, value)), email });
    });
  }

  function changeCode(value: string) {
    if (pendingRequest !== null || isCodeSpent || value === code) return;
    setCode(value);
    setError(undefined);
    if (value.length === CODE_LENGTH) submitCode(value);
  }

  function resendCode() {
    void runRequest('resend', async () => {
      await httpSyncApi.requestCode(email);
      attemptCount.current = 0;
      setCode('');
      setSentTime(Date.now());
      setIsCodeSpent(false);
      showSnackbar('A new code is on its way');
    });
  }

  const verifyCode = () => submitCode(code);
  return { code, error, sentTime, isCodeSpent, pendingRequest, changeCode, verifyCode, resendCode };
}
