import { createContext, type RefObject, use, useEffect } from 'react';
import { Platform, type TextInput } from 'react-native';

/** Whether the enclosing modal is on screen yet. Null outside a modal. */
export const IsModalShownContext = createContext<boolean | null>(null);

/** Android gives a dialog's window the input focus shortly after it reports that the dialog is shown. */
const WINDOW_FOCUS_DELAY_MS = 150;

/**
 * Returns the `autoFocus` prop for the input. In an Android modal that prop focuses it before its window can open the
 * keyboard, so there it is false and the input is focused later.
 */
export function useAutoFocus(inputRef: RefObject<TextInput | null>, autoFocus = false): boolean {
  const isModalShown = use(IsModalShownContext);
  const isDeferred = autoFocus && Platform.OS === 'android' && isModalShown !== null;

  useEffect(() => {
    if (!isDeferred || !isModalShown) return;
    const timer = setTimeout(() => inputRef.current?.focus(), WINDOW_FOCUS_DELAY_MS);
    return () => clearTimeout(timer);
  }, [inputRef, isDeferred, isModalShown]);

  return autoFocus && !isDeferred;
}
