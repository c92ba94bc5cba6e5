import { StyleSheet, type TextStyle } from 'react-native';

import { FONT_FAMILIES, TEXT_VARIANTS, type TextVariant } from '@/constants/typography';

import { createFontStyle } from './fontStyle';

type VariantMetrics = (typeof TEXT_VARIANTS)[TextVariant];

const JAPANESE_LINE_HEIGHT_RATIO = 1.45;

function createVariantStyles(createStyle: (metrics: VariantMetrics) => TextStyle) {
  const entries = Object.entries(TEXT_VARIANTS).map(([variant, metrics]) => [variant, createStyle(metrics)]);
  return StyleSheet.create(Object.fromEntries(entries) as Record<TextVariant, TextStyle>);
}

export const latinTextStyles = createVariantStyles(({ size, lineHeight, weight }) => ({
  ...createFontStyle(FONT_FAMILIES.latin[weight], size, lineHeight),
  fontVariant: ['tabular-nums'],
}));

export const japaneseTextStyles = createVariantStyles(({ size }) =>
  createFontStyle(FONT_FAMILIES.japanese, size, Math.round(size * JAPANESE_LINE_HEIGHT_RATIO)),
);
