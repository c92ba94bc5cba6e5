import type { TextStyle } from 'react-native';

/** The system scales these point sizes by the user's text size, and supplies glyphs that `fontFamily` lacks. */
export function createFontStyle(fontFamily: string, fontSize: number, lineHeight: number): TextStyle {
  return { fontFamily, fontSize, lineHeight };
}
