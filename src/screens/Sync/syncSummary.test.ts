import { summarizeSync } from './syncSummary';

const IDLE = {
  isSignedIn: true,
  isEnabled: true,
  isOnline: true,
  hasSynced: true,
  pendingCount: 0,
  failedCount: 0,
  pulledCount: null,
  problem: null,
};

test.each([
  [{}, null],
  [{ isOnline: false }, null],
  [{ isEnabled: false, pendingCount: 3 }, null],
  [{ isOnline: false, pendingCount: 1200 }, 'Pending sync · 1,200'],
  [{ isSignedIn: false }, 'Sign in to sync'],
  [{ failedCount: 1 }, '1 change couldn’t sync'],
  [{ hasSynced: false, problem: 'server' }, 'The server is unavailable'],
  [{ problem: 'device' }, 'Couldn’t save what was synced'],
])('the badge for %j is %s', (facts, badge) => {
  expect(summarizeSync({ ...IDLE, ...facts }).badge).toBe(badge);
});
