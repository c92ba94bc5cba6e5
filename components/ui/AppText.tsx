import { Children, memo, type ReactNode } from 'react';
import { StyleSheet, Text, type TextProps } from 'react-native';

import { MAX_FONT_SCALE, type TextVariant } from '@/constants/typography';
import { useLocale } from '@/hooks/useLocale';
import { useTheme } from '@/hooks/useTheme';
import { getLanguage } from '@/utils/languages';
import { restrictLineBreaks } from '@/utils/lineBreaks';

import { getTextStyles, japaneseTextStyles } from './textStyles';

/** Text wraps and is never truncated, so there is no `numberOfLines`. */
export interface AppTextProps extends Omit<TextProps, 'numberOfLines'> {
  variant?: TextVariant;
  /** Overrides the theme's text colour. */
  color?: string;
  isMuted?: boolean;
  isCentered?: boolean;
  /** Selects the Japanese font and the Japanese voice of a screen reader. */
  isJapanese?: boolean;
  /** Selects the font and voice of one of the app's languages other than the active one. */
  locale?: string;
}

export const AppText = memo(function AppText({
  variant = 'body',
  color,
  isMuted,
  isCentered,
  isJapanese,
  locale: ownLocale,
  style,
  children,
  ...props
}: AppTextProps) {
  const theme = useTheme();
  const activeLocale = useLocale();
  const locale = ownLocale ?? activeLocale;
  const languageTag = isJapanese ? 'ja' : locale;
  const formatChild = (child: ReactNode) =>
    typeof child === 'string' && !isJapanese ? restrictLineBreaks(child, locale) : child;
  return (
    <Text
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      lineBreakStrategyIOS={getLanguage(locale).script === 'hangul' ? 'hangul-word' : undefined}
      // iOS reads `accessibilityLanguage`. The web reads `lang`, which other text inherits from the document.
      accessibilityLanguage={languageTag}
      {...(languageTag !== activeLocale && { lang: languageTag })}
      {...props}
      style={[
        styles.text,
        (isJapanese ? japaneseTextStyles : getTextStyles(locale))[variant],
        isCentered && styles.centered,
        { color: color ?? (isMuted ? theme.inkMuted : theme.ink) },
        style,
      ]}
    >
      {Children.map(children, formatChild)}
    </Text>
  );
});

const styles = StyleSheet.create({
  text: { flexShrink: 1, maxWidth: '100%' },
  centered: { textAlign: 'center' },
});
