import type { Ref } from 'react';
import { StyleSheet, TextInput, type TextInputProps } from 'react-native';

import { MIN_TOUCH_SIZE, space } from '@/constants/theme';
import { MAX_FONT_SCALE } from '@/constants/typography';
import { useTheme } from '@/hooks/useTheme';

import { latinTextStyles } from './textStyles';

export interface InputProps extends TextInputProps {
  ref?: Ref<TextInput>;
}

/** A themed text input without an outline. */
export function Input(props: InputProps) {
  const theme = useTheme();
  return (
    <TextInput
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      placeholderTextColor={theme.inkMuted}
      keyboardAppearance={theme.isDark ? 'dark' : 'light'}
      {...props}
      style={[styles.input, { color: theme.ink }]}
    />
  );
}

// No lineHeight: on iOS it moves the text of a single-line input off centre.
const { fontFamily, fontSize } = latinTextStyles.body;

const styles = StyleSheet.create({
  input: { flex: 1, minWidth: 0, minHeight: MIN_TOUCH_SIZE, padding: space.xs, fontFamily, fontSize },
});
