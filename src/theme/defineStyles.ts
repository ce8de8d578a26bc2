import { useMemo } from 'react';
import { StyleSheet } from 'react-native';
import type { Theme } from './theme';
import { useTheme } from './ThemeProvider';

/** Returns a hook that gives the style sheet for the current theme. */
export function defineStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  buildStyles: (theme: Theme) => Styles,
): () => Styles {
  return function useStyles(): Styles {
    const theme = useTheme();
    return useMemo(() => StyleSheet.create(buildStyles(theme)), [theme]);
  };
}
