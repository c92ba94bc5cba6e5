import { createContext, use } from 'react';

import { lightTheme, type Theme } from '@/constants/theme';

export const ThemeContext = createContext<Theme>(lightTheme);

export function useTheme(): Theme {
  return use(ThemeContext);
}
