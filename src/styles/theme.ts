import {createContext, use} from 'react';
import {
  StyleSheet,
  type ImageStyle,
  type TextStyle,
  type ViewStyle,
} from 'react-native';
import {darkColors, lightColors, type Colors} from './tokens';

type ThemeName = 'light' | 'dark';

export const ThemeContext = createContext<ThemeName>('dark');

export function useThemeName(): ThemeName {
  return use(ThemeContext);
}

export function useColors(): Colors {
  return useThemeName() === 'dark' ? darkColors : lightColors;
}

/** Builds a style sheet once per theme and returns a hook that selects the current one. */
export function createThemedStyles<
  Styles extends Record<string, ViewStyle | TextStyle | ImageStyle>,
>(createStyles: (colors: Colors) => Styles): () => Styles {
  const stylesByTheme = {
    dark: StyleSheet.create(createStyles(darkColors)),
    light: StyleSheet.create(createStyles(lightColors)),
  };
  return function useStyles() {
    return stylesByTheme[useThemeName()];
  };
}
