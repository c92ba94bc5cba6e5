import { useNavigation } from 'expo-router/react-navigation';
import { useDeferredValue } from 'react';

/** Returns `value`. While the screen is covered, a change reaches it in a background render, after the screen in use. */
export function useDeferredWhileCovered<Value>(value: Value): Value {
  const deferredValue = useDeferredValue(value);
  return useNavigation().isFocused() ? value : deferredValue;
}
