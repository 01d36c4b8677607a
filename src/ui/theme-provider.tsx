import { DarkTheme, DefaultTheme, ThemeProvider as NavigationThemeProvider } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { useEffect, useMemo, type ReactNode } from 'react';
import { useColorScheme } from 'react-native';
import { useApp, useStore } from '../state/app-context';
import { THEME, type Theme } from './theme';
import { ThemeContext } from './use-theme';

/** Gives the chosen theme to our controls, and to the headers, tab bar and status bar. */
export function ThemeProvider({ children }: { children: ReactNode }) {
  const { device } = useApp();
  const choice = useStore().settings.theme;
  const system = useColorScheme() === 'dark' ? 'dark' : 'light';
  const theme = THEME[choice === 'system' ? system : choice];
  const navigationTheme = useMemo(() => toNavigationTheme(theme), [theme]);

  useEffect(() => {
    device.setAppearance(choice, theme.colors.background);
  }, [device, choice, theme]);

  return (
    <ThemeContext value={theme}>
      <NavigationThemeProvider value={navigationTheme}>
        <StatusBar style={theme.scheme === 'dark' ? 'light' : 'dark'} />
        {children}
      </NavigationThemeProvider>
    </ThemeContext>
  );
}

function toNavigationTheme({ scheme, colors }: Theme) {
  return {
    ...(scheme === 'dark' ? DarkTheme : DefaultTheme),
    colors: {
      primary: colors.accent,
      background: colors.background,
      card: colors.background,
      text: colors.text,
      border: colors.line,
      notification: colors.problem,
    },
  };
}
