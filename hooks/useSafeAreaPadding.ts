import { useSafeAreaInsets } from 'react-native-safe-area-context';

/** Returns the padding that keeps content clear of the status bar and of a notch at either side. */
export function useSafeAreaPadding() {
  const { top, left, right } = useSafeAreaInsets();
  return { paddingTop: top, paddingLeft: left, paddingRight: right };
}
