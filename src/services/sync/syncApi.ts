import type { ApiSchemas } from '../api/types';

export type PullPage = ApiSchemas['PullResponse'];

/** The server's account and sync endpoints. Every method rejects with a `SyncApiError`. */
export interface SyncApi {
  requestCode(email: string): Promise<void>;
  verifyCode(email: string, code: string): Promise<ApiSchemas['VerifyResponse']>;
  signOut(token: string): Promise<void>;
  deleteAccount(token: string): Promise<void>;
  pull(token: string, since: string | null, signal?: AbortSignal): Promise<PullPage>;
  push(
    token: string,
    request: ApiSchemas['PushRequest'],
    signal?: AbortSignal,
  ): Promise<ApiSchemas['PushResponse']>;
}

interface ErrorDetails {
  fieldErrors?: ApiSchemas['FieldError'][];
  retryAfterMs?: number;
}

export class SyncApiError extends Error {
  /** The HTTP status, or null if no response arrived. */
  readonly status: number | null;
  readonly fieldErrors: ApiSchemas['FieldError'][];
  readonly retryAfterMs: number;

  constructor(status: number | null, { fieldErrors = [], retryAfterMs = 0 }: ErrorDetails = {}) {
    super(status === null ? 'The request got no response' : `The response has status ${status}`);
    this.status = status;
    this.fieldErrors = fieldErrors;
    this.retryAfterMs = retryAfterMs;
  }
}

export function hasStatus(error: unknown, status: number | null): error is SyncApiError {
  return error instanceof SyncApiError && error.status === status;
}
