import {createContext, type PropsWithChildren, useContext} from 'react';
import {StyleSheet, useColorScheme} from 'react-native';

import {darkColors, lightColors, type Colors} from './tokens';

export type Theme = {isDark: boolean; colors: Colors};

const lightTheme: Theme = {isDark: false, colors: lightColors};
const darkTheme: Theme = {isDark: true, colors: darkColors};

const ThemeContext = createContext(lightTheme);

/** Subscribes to the color scheme once, instead of once for each text and icon. */
export function ThemeProvider({children}: PropsWithChildren) {
  const theme = useColorScheme() === 'dark' ? darkTheme : lightTheme;
  return <ThemeContext value={theme}>{children}</ThemeContext>;
}

export function useTheme(): Theme {
  return useContext(ThemeContext);
}

/** Builds a style sheet once per theme and returns the hook that selects it. */
export function createStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  buildStyles: (theme: Theme) => Styles,
): () => Styles {
  const lightStyles = StyleSheet.create(buildStyles(lightTheme));
  const darkStyles = StyleSheet.create(buildStyles(darkTheme));
  return function useStyles() {
    return useTheme().isDark ? darkStyles : lightStyles;
  };
}
