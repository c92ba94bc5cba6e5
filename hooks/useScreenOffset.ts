import { createContext, use } from 'react';

export const ScreenOffsetContext = createContext(0);

/** Returns the distance from the top of the window to the top of the screens, which a banner moves down. */
export function useScreenOffset(): number {
  return use(ScreenOffsetContext);
}
