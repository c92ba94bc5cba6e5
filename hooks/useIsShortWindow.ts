import { useWindowDimensions } from 'react-native';

import { useFontScale } from './useFontScale';

/** Returns whether the window is shorter than `minHeight`, which is scaled by the user's text size. */
export function useIsShortWindow(minHeight: number): boolean {
  const fontScale = useFontScale();
  return useWindowDimensions().height < minHeight * fontScale;
}
