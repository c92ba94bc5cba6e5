import type { ReactNode } from 'react';

import { useAnnouncement } from '@/hooks/useAnnouncement';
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
  useAnnouncement(error);
  return (
    <Column gap="xs">
      <AppText variant="label">{label}</AppText>
      {children}
      {error ? (
        <AppText role="alert" variant="label" color={theme.tones.negative.ink}>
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
