import { useCallback } from 'react';
import { AccessibilityInfo } from 'react-native';
import { useToast } from 'react-native-toast-notifications';

export interface ToastAction {
  label: string;
  onPress: () => void;
}

const TOAST_DURATION_MS = 3000;
const ACTION_TOAST_DURATION_MS = 8000;

/** Returns a function that shows a short confirmation, with an optional action such as Undo. */
export function useShowToast() {
  const toast = useToast();
  return useCallback(
    (message: string, action?: ToastAction) => {
      toast.show(message, { data: { action }, duration: action ? ACTION_TOAST_DURATION_MS : TOAST_DURATION_MS });
      AccessibilityInfo.announceForAccessibility(message);
    },
    [toast],
  );
}
