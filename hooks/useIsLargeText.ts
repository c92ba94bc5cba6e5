import { useFontScale } from './useFontScale';

const LARGE_FONT_SCALE = 1.5;

/** True when the user's text size needs layouts that give text the full width. */
export function useIsLargeText(): boolean {
  return useFontScale() > LARGE_FONT_SCALE;
}
