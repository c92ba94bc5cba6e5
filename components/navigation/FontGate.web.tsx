import { loadAsync, useFonts } from 'expo-font';
import { type ReactNode, useEffect } from 'react';

import { waitForPaint } from '@/utils/scheduling';

import { JAPANESE_FONT_SOURCES, LATIN_FONT_SOURCES } from './fontSources';

/** A browser swaps each font in when it arrives. The Japanese one is large, and the Trips list does not use it. */
export function FontGate({ children }: { children: ReactNode }) {
  useFonts(LATIN_FONT_SOURCES);
  useEffect(() => {
    waitForPaint()
      .then(() => loadAsync(JAPANESE_FONT_SOURCES))
      // The text keeps the system's font.
      .catch(() => {});
  }, []);
  return children;
}
