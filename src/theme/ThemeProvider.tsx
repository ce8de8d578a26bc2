import { createContext, useContext, useMemo, type ReactNode } from 'react';
import { useColorScheme } from 'react-native';
import { DEFAULT_SETTINGS, type Accent, type ThemeMode } from '../domain/settings';
import { createTheme, type Theme } from './theme';

const ThemeContext = createContext(createTheme('light', DEFAULT_SETTINGS.accent));

interface ThemeProviderProps {
  themeMode: ThemeMode;
  accent: Accent;
  children: ReactNode;
}

export function ThemeProvider({ themeMode, accent, children }: ThemeProviderProps): ReactNode {
  const systemColorScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const colorScheme = themeMode === 'system' ? systemColorScheme : themeMode;
  const theme = useMemo(() => createTheme(colorScheme, accent), [colorScheme, accent]);
  return <ThemeContext value={theme}>{children}</ThemeContext>;
}

export function useTheme(): Theme {
  return useContext(ThemeContext);
}
