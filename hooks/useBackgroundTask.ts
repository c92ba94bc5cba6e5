import { useIsFocused } from 'expo-router';
import { useSyncExternalStore } from 'react';

import type { BackgroundTask, TaskState } from '@/utils/backgroundTask';

const NO_TASK = { getState: () => null, subscribe: () => () => {} };

/** Returns the state of `task`. It runs only while the screen has focus, so it takes no time from the screen in use. */
export function useBackgroundTask<Result>(task: BackgroundTask<Result> | null): TaskState<Result> | null {
  const { getState, subscribe } = task ?? NO_TASK;
  return useSyncExternalStore(useIsFocused() ? subscribe : NO_TASK.subscribe, getState);
}
