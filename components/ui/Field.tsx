import type { ReactNode } from 'react';
import type { ViewStyle } from 'react-native';

import { radius, space } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';

import { AppText } from './AppText';
import { Column } from './Layout';

export interface FieldProps {
  label: string;
  hint?: string;
  /** Replaces `hint`. */
  error?: string;
}

/** The label above a control, and the hint or error below it. */
export function Field({ label, hint, error, children }: FieldProps & { children: ReactNode }) {
  const theme = useTheme();
  return (
    <Column gap="xs">
      <AppText variant="label">{label}</AppText>
      {children}
      {error ? (
        <AppText role="alert" aria-live="polite" variant="label" color={theme.tones.negative.ink}>
          {error}
        </AppText>
      ) : null}
      {hint && !error ? (
        <AppText variant="caption" isMuted>
          {hint}
        </AppText>
      ) : null}
    </Column>
  );
}

/** Returns the outline that every input shares. */
export function useInputBoxStyle(hasError = false): ViewStyle {
  const theme = useTheme();
  return {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-start',
    gap: space.sm,
    minHeight: 48,
    paddingHorizontal: space.md,
    borderWidth: 1,
    borderRadius: radius.md,
    borderColor: hasError ? theme.tones.negative.ink : theme.borderStrong,
    backgroundColor: theme.surface,
  };
}
