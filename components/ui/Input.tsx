import { t } from '@lingui/core/macro';
import { type ReactNode, type Ref, useImperativeHandle, useRef, useState } from 'react';
import { StyleSheet, TextInput, type TextInputProps, View } from 'react-native';

import { MIN_TOUCH_SIZE, space } from '@/constants/theme';
import { MAX_FONT_SCALE } from '@/constants/typography';
import { useAutoFocus } from '@/hooks/useAutoFocus';
import { useInputBoxStyle } from '@/hooks/useInputBoxStyle';
import { useTheme } from '@/hooks/useTheme';

import { getInputFontStyle } from './textStyles';

export interface InputProps extends TextInputProps {
  ref?: Ref<TextInput>;
  hasError?: boolean;
  /** Shown inside the outline, before and after the text. */
  leading?: ReactNode;
  trailing?: ReactNode;
}

/** A text input in an outline that shows focus. */
export function Input({ ref, hasError, leading, trailing, autoFocus, onFocus, onBlur, style, ...props }: InputProps) {
  const theme = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  const inputRef = useRef<TextInput>(null);
  useImperativeHandle(ref, () => inputRef.current!, []);
  const isFocusedOnMount = useAutoFocus(inputRef, autoFocus);
  return (
    <View style={[useInputBoxStyle(hasError), isFocused && [styles.focusRing, { outlineColor: theme.ink }]]}>
      {leading}
      <TextInput
        ref={inputRef}
        autoFocus={isFocusedOnMount}
        aria-invalid={hasError}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        placeholderTextColor={theme.inkMuted}
        keyboardAppearance={theme.isDark ? 'dark' : 'light'}
        // iOS adds this button above a number pad, which has no return key.
        inputAccessoryViewButtonLabel={t`Done`}
        {...props}
        onFocus={(event) => {
          setIsFocused(true);
          onFocus?.(event);
        }}
        onBlur={(event) => {
          setIsFocused(false);
          onBlur?.(event);
        }}
        style={[styles.input, getInputFontStyle(), props.multiline && styles.multiline, { color: theme.ink }, style]}
      />
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  focusRing: { outlineStyle: 'solid', outlineWidth: 2 },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: MIN_TOUCH_SIZE,
    padding: space.xs,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  multiline: { height: 96, paddingVertical: space.md, textAlignVertical: 'top' },
});
