/** Lets the edit or screen transition that started a task finish first. */
const START_DELAY_MS = 120;
const SLICE_DURATION_MS = 6;

export type TaskState<Result> = { kind: 'running' } | { kind: 'done'; result: Result } | { kind: 'failed' };

interface BackgroundTask<Result> {
  getState(): TaskState<Result>;
  /** Calls `listener` when the task ends. Returns a function that unsubscribes it. */
  subscribe(listener: () => void): () => void;
}

/** Runs `steps` on the JavaScript thread in short slices, and only while the task has a subscriber. */
export function createBackgroundTask<Result>(steps: Iterator<void, Result>): BackgroundTask<Result> {
  const listeners = new Set<() => void>();
  let state: TaskState<Result> = { kind: 'running' };
  let timer: ReturnType<typeof setTimeout> | undefined;

  function runSlice() {
    const deadline = performance.now() + SLICE_DURATION_MS;
    try {
      let step = steps.next();
      while (!step.done && performance.now() < deadline) step = steps.next();
      if (step.done) state = { kind: 'done', result: step.value };
    } catch (error) {
      // An exception that escapes a timer ends the app.
      console.error(error);
      state = { kind: 'failed' };
    }
    if (state.kind === 'running') timer = setTimeout(runSlice, 0);
    else listeners.forEach((listener) => listener());
  }

  return {
    getState: () => state,
    subscribe(listener) {
      if (listeners.size === 0 && state.kind === 'running') timer = setTimeout(runSlice, START_DELAY_MS);
      listeners.add(listener);
      return () => {
        listeners.delete(listener);
        if (listeners.size === 0) clearTimeout(timer);
      };
    },
  };
}
