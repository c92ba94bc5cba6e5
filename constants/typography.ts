export const FONT_FAMILIES = {
  latin: { regular: 'FiraSans-Regular', bold: 'FiraSans-SemiBold' },
  japanese: 'NotoSansJP-Medium',
} as const;

export const TEXT_VARIANTS = {
  largeTitle: { size: 28, lineHeight: 36, weight: 'bold' },
  title: { size: 21, lineHeight: 28, weight: 'bold' },
  heading: { size: 18, lineHeight: 24, weight: 'bold' },
  body: { size: 16, lineHeight: 23, weight: 'regular' },
  bodyStrong: { size: 16, lineHeight: 23, weight: 'bold' },
  caption: { size: 14, lineHeight: 20, weight: 'regular' },
  label: { size: 14, lineHeight: 20, weight: 'bold' },
  small: { size: 12, lineHeight: 16, weight: 'bold' },
} as const;

export type TextVariant = keyof typeof TEXT_VARIANTS;

export const MAX_FONT_SCALE = 2;
