import { createContext, use } from 'react';

export interface ToastAction {
  label: string;
  onPress: () => void;
}

export const ShowToastContext = createContext<(message: string, action?: ToastAction) => void>(() => {
  throw new Error('A toast was shown outside a ToastHost');
});

/** Returns a function that shows a short confirmation, with an optional action such as Undo. */
export function useShowToast() {
  return use(ShowToastContext);
}
