import type { TextStyle } from 'react-native';

/**
 * The system scales these point sizes by the user's text size, and supplies glyphs that `fontFamily` lacks. Without
 * `fontFamily`, the text is in the system's font.
 */
export function createFontStyle(fontFamily: string | undefined, fontSize: number, lineHeight: number): TextStyle {
  return { fontFamily, fontSize, lineHeight };
}
