import { queueMacrotask } from './queueMacrotask';
import type { Task } from './task';

/** Lets the edit or screen transition that started a task finish first. */
const START_DELAY_MS = 120;
const SLICE_DURATION_MS = 6;

/** Covers a tap, from the start of its touch to the frame that answers it. */
const TOUCH_PAUSE_MS = 250;

let resumeTimeMs = 0;

/** Pauses every task briefly, so that no slice delays the answer to a touch. */
export function pauseTasksForTouch(): void {
  resumeTimeMs = performance.now() + TOUCH_PAUSE_MS;
}

function queueSlice(runSlice: () => void): void {
  const pauseMs = resumeTimeMs - performance.now();
  if (pauseMs > 0) setTimeout(runSlice, pauseMs);
  else queueMacrotask(runSlice);
}

/** `interim` is the latest result that a step has yielded. */
export type TaskState<Result> =
  { kind: 'running'; interim?: Result } | { kind: 'done'; result: Result } | { kind: 'failed' };

export interface BackgroundTask<Result> {
  getState(): TaskState<Result>;
  /** Calls `listener` when the state changes. Returns a function that unsubscribes it. */
  subscribe(listener: () => void): () => void;
}

/** Runs `steps` on the JavaScript thread in short slices, and only while the task has a subscriber. */
export function createBackgroundTask<Result>(steps: Iterator<Result | void, Result>): BackgroundTask<Result> {
  const listeners = new Set<() => void>();
  let state: TaskState<Result> = { kind: 'running' };
  let startTimer: ReturnType<typeof setTimeout> | undefined;
  let isSliceQueued = false;

  function runSlice() {
    isSliceQueued = false;
    if (listeners.size === 0) return;
    const deadline = performance.now() + SLICE_DURATION_MS;
    const previousState = state;
    try {
      let step = steps.next();
      while (!step.done && step.value === undefined && performance.now() < deadline) step = steps.next();
      if (step.done) state = { kind: 'done', result: step.value };
      else if (step.value !== undefined) state = { kind: 'running', interim: step.value };
    } catch (error) {
      // An exception that escapes a timer ends the app.
      console.error(error);
      state = { kind: 'failed' };
    }
    isSliceQueued = state.kind === 'running';
    if (isSliceQueued) queueSlice(runSlice);
    if (state !== previousState) listeners.forEach((listener) => listener());
  }

  return {
    getState: () => state,
    subscribe(listener) {
      const isPaused = state.kind === 'running' && listeners.size === 0 && !isSliceQueued;
      if (isPaused) startTimer = setTimeout(runSlice, START_DELAY_MS);
      listeners.add(listener);
      return () => {
        listeners.delete(listener);
        if (listeners.size === 0) clearTimeout(startTimer);
      };
    },
  };
}

/** Resolves when `task` has ended, which is the only change of state for a task without interim results. */
export function runInBackground(task: Task<unknown>): Promise<void> {
  return new Promise((resolve) => createBackgroundTask(task).subscribe(resolve));
}
