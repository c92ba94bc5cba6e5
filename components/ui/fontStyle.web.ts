/** Unlike `system-ui`, both follow the language of the text and not that of the system. */
const SYSTEM_FONTS = '-apple-system, sans-serif';

const toRem = (points: number) => `${points / 16}rem`;

/** Browsers scale only `rem` sizes by the user's text size, and need an explicit list of fallback fonts. */
export function createFontStyle(fontFamily: string | undefined, fontSize: number, lineHeight: number) {
  return {
    fontFamily: fontFamily ? `${fontFamily}, ${SYSTEM_FONTS}` : SYSTEM_FONTS,
    fontSize: toRem(fontSize),
    lineHeight: toRem(lineHeight),
  };
}
