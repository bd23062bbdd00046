import { createContext, useContext } from 'react';
import { StyleSheet } from 'react-native';
import { darkTheme, lightTheme, type Colors, type Theme } from './tokens';

export const ThemeContext = createContext<Theme>(darkTheme);

export function useTheme(): Theme {
  return useContext(ThemeContext);
}

/** Builds a style sheet once per theme, and returns the hook that selects it. */
export function createThemedStyles<
  Styles extends StyleSheet.NamedStyles<Styles>,
>(buildStyles: (colors: Colors) => Styles): () => Styles {
  const darkStyles = StyleSheet.create(buildStyles(darkTheme.colors));
  const lightStyles = StyleSheet.create(buildStyles(lightTheme.colors));
  return function useStyles(): Styles {
    return useTheme().isDark ? darkStyles : lightStyles;
  };
}
