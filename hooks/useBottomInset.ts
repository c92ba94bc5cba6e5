import { createContext, use } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

/** True for screens that end at the top of a tab bar. On iOS they extend beneath it, and it is part of their inset. */
export const IsAboveTabBarContext = createContext(false);

/** Returns the height at the bottom of the screen that the system's bars cover. */
export function useBottomInset(): number {
  const { bottom } = useSafeAreaInsets();
  return use(IsAboveTabBarContext) ? 0 : bottom;
}
