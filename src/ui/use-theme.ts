import { createContext, use } from 'react';
import { THEME, type Theme } from './theme';

export const ThemeContext = createContext<Theme>(THEME.light);

export function useTheme(): Theme {
  return use(ThemeContext);
}
