import type { IconName } from '../../config/icons';
import { formatCount, formatNumber } from '../../format/numbers';
import type { SyncProblem } from '../../stores/syncStatusStore';

export interface SyncFacts {
  isSignedIn: boolean;
  isEnabled: boolean;
  isOnline: boolean;
  hasSynced: boolean;
  pendingCount: number;
  failedCount: number;
  pulledCount: number | null;
  problem: SyncProblem | null;
}

/** The state of sync in the traveller's words. */
export interface SyncSummary {
  title: string;
  detail: string;
  icon: IconName;
  tone: 'primary' | 'highlight' | 'warning' | 'danger' | 'textSecondary';
  /** The short form for the Tours list, or null if the state needs no attention. */
  badge: string | null;
  /** True while changes are being sent without a problem, which usually takes a moment. */
  isSending?: boolean;
}

const PROBLEMS: Record<SyncProblem, { title: string; detail: string; awaited: string }> = {
  connection: {
    title: 'No connection',
    detail: 'Sync continues when you’re back online',
    awaited: 'a connection',
  },
  server: {
    title: 'The server is unavailable',
    detail: 'Wendlog keeps trying',
    awaited: 'the server',
  },
  device: {
    title: 'Couldn’t save what was synced',
    detail: 'Check that this phone has free storage',
    awaited: 'free storage on this phone',
  },
};

function describeWaiting(count: number, awaited: string): string {
  return `${formatCount(count, 'change waits', 'changes wait')} for ${awaited}`;
}

export function summarizeSync(facts: SyncFacts): SyncSummary {
  const { pendingCount, failedCount, pulledCount } = facts;
  const problem = facts.isOnline ? facts.problem : 'connection';

  if (!facts.isEnabled) {
    const detail =
      pendingCount > 0
        ? describeWaiting(pendingCount, 'you to turn it on')
        : 'Changes stay on this phone';
    const icon = 'cloud-off-outline';
    return { title: 'Sync is off', detail, icon, tone: 'textSecondary', badge: null };
  }
  if (!facts.isSignedIn) {
    const title = 'Sign in to sync';
    const detail = 'Your logbook is safe on this phone';
    return { title, detail, icon: 'account-alert-outline', tone: 'warning', badge: title };
  }
  if (problem === null && pulledCount !== null) {
    const count = formatNumber(pulledCount);
    return {
      title: 'Getting your logbook',
      detail: `${count} items so far`,
      icon: 'cloud-download-outline',
      tone: 'primary',
      badge: `Getting your logbook · ${count}`,
    };
  }
  if (pendingCount > 0) {
    return {
      title: 'Pending sync',
      detail: problem
        ? describeWaiting(pendingCount, PROBLEMS[problem].awaited)
        : `Sending ${formatCount(pendingCount, 'change')}`,
      icon: 'cloud-upload-outline',
      tone: problem ? 'warning' : 'primary',
      isSending: problem === null,
      badge: `Pending sync · ${formatNumber(pendingCount)}`,
    };
  }
  if (failedCount > 0) {
    const title = `${formatCount(failedCount, 'change')} couldn’t sync`;
    const detail = 'Everything stays on this phone';
    return { title, detail, icon: 'cloud-alert', tone: 'danger', badge: title };
  }
  if (problem) {
    const { title, detail } = PROBLEMS[problem];
    const badge = facts.hasSynced && problem !== 'device' ? null : title;
    return { title, detail, icon: 'cloud-off-outline', tone: 'warning', badge };
  }
  if (!facts.hasSynced) {
    const title = 'Getting your logbook';
    const icon = 'cloud-download-outline';
    return { title, detail: 'Connecting', icon, tone: 'primary', badge: title };
  }
  return {
    title: 'Up to date',
    detail: 'Everything is in your account',
    icon: 'cloud-check-outline',
    tone: 'highlight',
    badge: null,
  };
}
