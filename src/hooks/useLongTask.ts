import { useCallback, useEffect, useRef, useState } from 'react';

import type { TaskOptions } from '../services/progress';

export type TaskResult<Value> =
  | { status: 'done'; value: Value }
  | { status: 'failed'; error: unknown }
  | { status: 'cancelled' }
  /** Another task was still running, as after a double tap. */
  | { status: 'ignored' };

export interface LongTask {
  /** Never rejects. */
  run<Value>(task: (options: TaskOptions) => Promise<Value>): Promise<TaskResult<Value>>;
  cancel(): void;
  isRunning: boolean;
  /** Undefined until the task first reports its progress. */
  fraction: number | undefined;
}

/** Runs one cancellable task at a time, and cancels it when the component unmounts. */
export function useLongTask(): LongTask {
  const controllerRef = useRef<AbortController | null>(null);
  const [progress, setProgress] = useState<{ fraction?: number } | null>(null);

  const cancel = useCallback(() => controllerRef.current?.abort(), []);
  useEffect(() => cancel, [cancel]);

  async function run<Value>(
    task: (options: TaskOptions) => Promise<Value>,
  ): Promise<TaskResult<Value>> {
    if (controllerRef.current) return { status: 'ignored' };
    const controller = new AbortController();
    controllerRef.current = controller;
    setProgress({});

    function onProgress(exactFraction: number): void {
      // Whole percents, so that a long task causes a hundred renders and not thousands.
      const fraction = Math.floor(exactFraction * 100) / 100;
      setProgress((current) => (current?.fraction === fraction ? current : { fraction }));
    }

    try {
      return { status: 'done', value: await task({ signal: controller.signal, onProgress }) };
    } catch (error) {
      return controller.signal.aborted ? { status: 'cancelled' } : { status: 'failed', error };
    } finally {
      controllerRef.current = null;
      setProgress(null);
    }
  }

  return { run, cancel, isRunning: progress !== null, fraction: progress?.fraction };
}
