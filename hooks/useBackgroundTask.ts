import { useNavigation } from 'expo-router/react-navigation';
import { useCallback, useSyncExternalStore } from 'react';

import type { BackgroundTask, TaskState } from '@/utils/backgroundTask';

/**
 * Returns the state of `task`. It runs only while the screen has focus, so it takes no time from the screen in use. A
 * change of focus causes no render, unless the state has changed meanwhile.
 */
export function useBackgroundTask<Result>(task: BackgroundTask<Result> | null): TaskState<Result> | null {
  const navigation = useNavigation();

  const subscribeWhileFocused = useCallback(
    (listener: () => void) => {
      let unsubscribe: (() => void) | undefined;

      function updateSubscription() {
        unsubscribe?.();
        unsubscribe = navigation.isFocused() ? task?.subscribe(listener) : undefined;
        listener();
      }

      updateSubscription();
      const removeFocusListener = navigation.addListener('focus', updateSubscription);
      const removeBlurListener = navigation.addListener('blur', updateSubscription);
      return () => {
        removeFocusListener();
        removeBlurListener();
        unsubscribe?.();
      };
    },
    [navigation, task],
  );

  return useSyncExternalStore(subscribeWhileFocused, () => task?.getState() ?? null);
}
