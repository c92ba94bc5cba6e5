import { loadAsync } from 'expo-font';
import { type ReactNode, useEffect } from 'react';

import { useDeviceLocale } from '@/hooks/usePreferredLocale';
import { getLanguage } from '@/utils/languages';

import { LATIN_FONT_SOURCES } from './fontSources';

/** A browser swaps each font in when it arrives, so only those of the first screen load at launch. */
export function FontGate({ children }: { children: ReactNode }) {
  const { script } = getLanguage(useDeviceLocale());
  useEffect(() => {
    // After a failure the text keeps the system's font.
    if (script === 'latin') loadAsync(LATIN_FONT_SOURCES).catch(() => {});
  }, [script]);
  return children;
}
