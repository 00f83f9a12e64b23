import { createContext, useContext } from 'react';
import { StyleSheet } from 'react-native';

export const ThemeContext = createContext(null);

export function useTheme() {
  return useContext(ThemeContext);
}

/**
 * Returns a hook that resolves `createStyles(theme)`. Every instance of a
 * component shares one style sheet per theme.
 */
export function createStyleHook(createStyles) {
  const stylesByTheme = new WeakMap();
  return function useStyles() {
    const theme = useTheme();
    if (!stylesByTheme.has(theme)) {
      stylesByTheme.set(theme, StyleSheet.create(createStyles(theme)));
    }
    return stylesByTheme.get(theme);
  };
}
