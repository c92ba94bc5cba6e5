import { useFonts } from 'expo-font';
import type { ReactNode } from 'react';

import { FONT_SOURCES } from './fontSources';

/** Native text does not lay out again when its font arrives, so `children` wait for the fonts. */
export function FontGate({ children }: { children: ReactNode }) {
  const [areFontsLoaded, fontError] = useFonts(FONT_SOURCES);
  return areFontsLoaded || fontError ? children : null;
}
