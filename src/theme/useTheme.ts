import { createContext, useContext } from 'react';
import { darkColors, lightColors, type Colors } from './colors';

export interface Theme {
  colors: Colors;
  isDark: boolean;
}

export const lightTheme: Theme = { colors: lightColors, isDark: false };
export const darkTheme: Theme = { colors: darkColors, isDark: true };
export const ThemeContext = createContext(lightTheme);

export function useTheme(): Theme {
  return useContext(ThemeContext);
}

/** Builds a style sheet once per theme and returns the hook that selects the current one. */
export function createStylesHook<Styles>(createStyles: (colors: Colors) => Styles): () => Styles {
  const lightStyles = createStyles(lightColors);
  const darkStyles = createStyles(darkColors);
  return function useStyles() {
    return useTheme().isDark ? darkStyles : lightStyles;
  };
}
