import { object, string } from 'yup';

import { formatCount } from '../../format/numbers';
import { hasStatus } from '../../services/sync/syncApi';

export const CODE_LENGTH = 6;
export const RESEND_DELAY_MS = 30_000;
const CODE_LIFETIME_MS = 600_000;
const MAX_ATTEMPT_COUNT = 5;

export const INVALID_EMAIL_MESSAGE = 'Enter an e-mail address, such as you@example.com.';

// yup's own rule refuses international domain names, which the server accepts.
export const emailFormSchema = object({
  email: string()
    .trim()
    .required(INVALID_EMAIL_MESSAGE)
    .matches(/^[^\s@]+@[^\s@]+\.[^\s@]+$/, INVALID_EMAIL_MESSAGE),
});

/** Takes the code out of typed or pasted text, such as "123 456" or the whole e-mail. */
export function extractCode(text: string, previousCode: string): string {
  // A pasted code arrives after the digits already typed, and replaces them.
  const addedText = text.startsWith(previousCode) ? text.slice(previousCode.length) : text;
  return /\b\d{6}\b/.exec(addedText)?.[0] ?? text.replace(/\D/g, '').slice(0, CODE_LENGTH);
}

/** The server gives one answer for every refused code, so the cause is worked out here. */
export function explainRefusedCode(
  attemptCount: number,
  codeAgeMs: number,
): { message: string; isCodeSpent: boolean } {
  if (codeAgeMs >= CODE_LIFETIME_MS) {
    return { message: 'This code has expired. Ask for a new one.', isCodeSpent: true };
  }
  if (attemptCount >= MAX_ATTEMPT_COUNT) {
    return { message: 'Too many attempts. Ask for a new code.', isCodeSpent: true };
  }
  const remaining = formatCount(MAX_ATTEMPT_COUNT - attemptCount, 'try', 'tries');
  return { message: `That code isn’t right. You have ${remaining} left.`, isCodeSpent: false };
}

export function explainRequestError(error: unknown): string {
  if (hasStatus(error, null)) return 'No connection. Check your internet and try again.';
  if (hasStatus(error, 429)) {
    const minuteCount = Math.max(1, Math.ceil(error.retryAfterMs / 60_000));
    const delay =
      minuteCount > 90
        ? formatCount(Math.ceil(minuteCount / 60), 'hour')
        : formatCount(minuteCount, 'minute');
    return `Too many attempts. Try again in ${delay}.`;
  }
  return 'Signing in isn’t possible right now. Try again in a moment.';
}
