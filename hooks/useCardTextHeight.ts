import { useWindowDimensions } from 'react-native';

import { MAX_COLUMN_WIDTH, space } from '@/constants/theme';
import { TEXT_VARIANTS, type TextVariant } from '@/constants/typography';
import { sumBy } from '@/utils/collections';

import { useFontScale } from './useFontScale';

export interface ParagraphSize {
  variant: TextVariant;
  /** Its width on one line. */
  widthEm: number;
}

/** The screen's padding and the card's, on both sides. */
const CARD_INSETS_WIDTH = 4 * space.lg;

/** Returns the height that `paragraphs` take once wrapped in a card, to reserve it for text that is still to come. */
export function useCardTextHeight(paragraphs: readonly ParagraphSize[]): number {
  const textWidth = Math.min(useWindowDimensions().width, MAX_COLUMN_WIDTH) - CARD_INSETS_WIDTH;
  const fontScale = useFontScale();
  return sumBy(paragraphs, ({ variant, widthEm }) => {
    const { size, lineHeight } = TEXT_VARIANTS[variant];
    const lineCount = Math.ceil((widthEm * size * fontScale) / textWidth);
    return lineCount * lineHeight * fontScale;
  });
}
