import { StyleSheet, type TextStyle } from 'react-native';

import { FONT_FAMILIES, TEXT_VARIANTS, type TextVariant } from '@/constants/typography';
import { i18n } from '@/utils/i18n';
import { getLanguage } from '@/utils/languages';

import { createFontStyle } from './fontStyle';

type VariantMetrics = (typeof TEXT_VARIANTS)[TextVariant];

const JAPANESE_LINE_HEIGHT_RATIO = 1.45;

function createVariantStyles(createStyle: (metrics: VariantMetrics) => TextStyle) {
  const entries = Object.entries(TEXT_VARIANTS).map(([variant, metrics]) => [variant, createStyle(metrics)]);
  return StyleSheet.create(Object.fromEntries(entries) as Record<TextVariant, TextStyle>);
}

const latinTextStyles = createVariantStyles(({ size, lineHeight, weight }) => ({
  ...createFontStyle(FONT_FAMILIES.latin[weight], size, lineHeight),
  fontVariant: ['tabular-nums'],
}));

/** The system's font has every glyph of its language, and Latin letters and digits to match. */
const systemTextStyles = createVariantStyles(({ size, lineHeight, weight }) => ({
  ...createFontStyle(undefined, size, lineHeight),
  fontWeight: weight === 'bold' ? '700' : '400',
  fontVariant: ['tabular-nums'],
}));

export function getTextStyles(locale = i18n.locale): Record<TextVariant, TextStyle> {
  return getLanguage(locale).script === 'latin' ? latinTextStyles : systemTextStyles;
}

/** Has no lineHeight, which on iOS moves the text of a single-line input off centre. */
export function getInputFontStyle() {
  const { fontFamily, fontSize } = getTextStyles().body;
  return { fontFamily, fontSize };
}

export const japaneseTextStyles = createVariantStyles(({ size }) =>
  createFontStyle(FONT_FAMILIES.japanese, size, Math.round(size * JAPANESE_LINE_HEIGHT_RATIO)),
);
