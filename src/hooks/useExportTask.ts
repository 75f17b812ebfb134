import { useState } from 'react';

import { playHaptic } from '../components/haptics';
import type { TaskOptions } from '../services/progress';
import { useLongTask, type LongTask } from './useLongTask';

export interface ExportTask extends Omit<LongTask, 'run'> {
  start(): void;
  /** Set after a failure, until the next start. */
  errorMessage: string | null;
}

/** The failure is shown in place, because a snackbar would lie beneath the sheet or dialog. */
export function useExportTask(exportData: (options: TaskOptions) => Promise<unknown>): ExportTask {
  const { run, ...task } = useLongTask();
  const [errorMessage, setErrorMessage] = useState<string | null>(null);

  async function runExport(): Promise<void> {
    setErrorMessage(null);
    const result = await run(exportData);
    if (result.status !== 'failed') return;
    console.warn('Export failed', result.error);
    playHaptic('error');
    setErrorMessage(
      'Couldn’t create the file. Check that this phone has free space, then try again.',
    );
  }

  return { ...task, errorMessage, start: () => void runExport() };
}
