import { create } from 'zustand';

import type { Database } from '../db/database';
import { getSyncState, updateSyncState } from '../db/syncState';
import type { TokenStorage } from '../device/tokenStorage';
import { attachAccount, detachAccount } from '../services/sync/account';
import type { Account, LocalDataChoice } from '../services/sync/account';
import { httpSyncApi } from '../services/sync/httpSyncApi';
import { updateSettings } from './settingsStore';
import { resetSyncStatus } from './syncStatusStore';

interface SessionState {
  /** Null while signed out. */
  token: string | null;
  /** The address of the account that the local records belong to, also while signed out. */
  email: string | null;
  /** True on the first launch and after a 401, until the user signs in or declines. */
  isSignInDue: boolean;
  /** Pauses sync, whose requests would otherwise get a 401. */
  isDeletingAccount: boolean;
}

/** Where a session is persisted. */
export interface SessionStorage {
  database: Database;
  tokenStorage: TokenStorage;
}

export interface NewSession extends Account {
  token: string;
}

export const useSessionStore = create<SessionState>(() => ({
  token: null,
  email: null,
  isSignInDue: false,
  isDeletingAccount: false,
}));

export async function loadSession({ database, tokenStorage }: SessionStorage): Promise<void> {
  const { userId, email, isSignInDue, lastSyncedAt } = await getSyncState(database);
  // The iOS keychain outlasts the app, so a fresh install may find an earlier install's token.
  // A token that cannot be decrypted is as good as none.
  const token = userId === null ? null : await tokenStorage.getToken().catch(() => null);
  resetSyncStatus(lastSyncedAt);
  useSessionStore.setState({ token, email, isSignInDue });
}

export async function startSession(
  storage: SessionStorage,
  { token, ...account }: NewSession,
  choice: LocalDataChoice,
): Promise<void> {
  // In this order, a kill at any point leaves no account's token beside another's records.
  await storage.tokenStorage.deleteToken();
  await attachAccount(storage.database, account, choice);
  await storage.tokenStorage.setToken(token);
  updateSettings({ syncEnabled: true });
  await loadSession(storage);
}

export async function declineSignIn({ database }: SessionStorage): Promise<void> {
  await updateSyncState(database, { isSignInDue: false });
  updateSettings({ syncEnabled: false });
  useSessionStore.setState({ isSignInDue: false });
}

/** Forgets a token that the server has refused. The records and the outbox stay. */
export async function expireSession({ database, tokenStorage }: SessionStorage): Promise<void> {
  useSessionStore.setState({ token: null, isSignInDue: true });
  await updateSyncState(database, { isSignInDue: true });
  await tokenStorage.deleteToken();
}

/** Signing out must work offline, where the discarded token is left to expire. */
export function revokeToken(token: string): void {
  httpSyncApi.signOut(token).catch(() => undefined);
}

export async function signOut({ tokenStorage }: SessionStorage, token: string): Promise<void> {
  await tokenStorage.deleteToken();
  updateSettings({ syncEnabled: false });
  useSessionStore.setState({ token: null });
  revokeToken(token);
}

/** Erases the account on the server. The local records stay, and belong to no account. */
export async function deleteAccount(storage: SessionStorage, token: string): Promise<void> {
  useSessionStore.setState({ isDeletingAccount: true });
  try {
    await httpSyncApi.deleteAccount(token);
    await detachAccount(storage.database);
    await storage.tokenStorage.deleteToken();
    updateSettings({ syncEnabled: false });
    await loadSession(storage);
  } finally {
    useSessionStore.setState({ isDeletingAccount: false });
  }
}
