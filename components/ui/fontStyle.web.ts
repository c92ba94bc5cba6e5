import { FONT_FAMILIES } from '@/constants/typography';

const toRem = (points: number) => `${points / 16}rem`;

/** Browsers scale only `rem` sizes by the user's text size, and need an explicit list of fallback fonts. */
export function createFontStyle(fontFamily: string, fontSize: number, lineHeight: number) {
  return {
    fontFamily: `${fontFamily}, ${FONT_FAMILIES.japanese}, system-ui, sans-serif`,
    fontSize: toRem(fontSize),
    lineHeight: toRem(lineHeight),
  };
}
