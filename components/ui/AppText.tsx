import { StyleSheet, Text, type TextProps } from 'react-native';

import { MAX_FONT_SCALE, type TextVariant } from '@/constants/typography';
import { useTheme } from '@/hooks/useTheme';

import { japaneseTextStyles, latinTextStyles } from './textStyles';

export interface AppTextProps extends TextProps {
  variant?: TextVariant;
  /** Overrides the theme's text colour. */
  color?: string;
  isMuted?: boolean;
  isCentered?: boolean;
  /** Selects the Japanese font and the Japanese voice of a screen reader. */
  isJapanese?: boolean;
}

// iOS reads `accessibilityLanguage`; the web reads `lang`.
const JAPANESE_LANGUAGE_PROPS = { accessibilityLanguage: 'ja', lang: 'ja' };

export function AppText({ variant = 'body', color, isMuted, isCentered, isJapanese, style, ...props }: AppTextProps) {
  const theme = useTheme();
  return (
    <Text
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      {...(isJapanese && JAPANESE_LANGUAGE_PROPS)}
      {...props}
      style={[
        styles.text,
        (isJapanese ? japaneseTextStyles : latinTextStyles)[variant],
        isCentered && styles.centered,
        { color: color ?? (isMuted ? theme.inkMuted : theme.ink) },
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  text: { flexShrink: 1, maxWidth: '100%' },
  centered: { textAlign: 'center' },
});
