import { AppState } from 'react-native';

import type { Services } from '@/utils/ports';

/** Includes the `inactive` state: iOS can terminate an app from the app switcher before it reaches `background`. */
export const subscribeToBackground: Services['subscribeToBackground'] = (listener) => {
  const subscription = AppState.addEventListener('change', (state) => {
    if (state !== 'active') listener();
  });
  return () => subscription.remove();
};

/** A phone runs one instance of the app, so there is no other writer. */
export const subscribeToExternalWrites: Services['subscribeToExternalWrites'] = () => () => {};
