import { yieldToEventLoop } from './yieldToEventLoop';

const TIME_SLICE_MS = 25;

export interface TaskOptions {
  signal?: AbortSignal;
  /** Receives the completed share of the work, from 0 to 1. */
  onProgress?: (fraction: number) => void;
}

/** Counts `stepCount` more steps as done. It rejects once the task's signal is aborted. */
export type Checkpoint = (stepCount: number) => Promise<void>;

/** Long work awaits the checkpoint between small steps, which keeps the app responsive. */
export function createCheckpoint(
  totalStepCount: number,
  { signal, onProgress }: TaskOptions,
): Checkpoint {
  let completedStepCount = 0;
  let sliceStartMs = performance.now();
  return async (stepCount) => {
    completedStepCount += stepCount;
    if (performance.now() - sliceStartMs >= TIME_SLICE_MS) {
      onProgress?.(Math.min(1, completedStepCount / Math.max(1, totalStepCount)));
      await yieldToEventLoop();
      sliceStartMs = performance.now();
    }
    if (signal?.aborted) throw new Error('The task was aborted through its signal');
  };
}

/** Returns the options for a phase that covers the progress from `start` to `end` of a task. */
export function getPhaseOptions(options: TaskOptions, start: number, end: number): TaskOptions {
  return {
    signal: options.signal,
    onProgress: (fraction) => options.onProgress?.(start + fraction * (end - start)),
  };
}
