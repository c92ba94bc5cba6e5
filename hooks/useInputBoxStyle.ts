import type { ViewStyle } from 'react-native';

import { radius, space } from '@/constants/theme';

import { useTheme } from './useTheme';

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
