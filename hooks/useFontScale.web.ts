const DEFAULT_ROOT_FONT_SIZE = 16;

/** react-native-web always reports a font scale of 1. A browser applies the setting to the root font size. */
export function useFontScale(): number {
  return parseFloat(getComputedStyle(document.documentElement).fontSize) / DEFAULT_ROOT_FONT_SIZE;
}
