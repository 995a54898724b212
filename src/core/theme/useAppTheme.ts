import { StyleSheet, useColorScheme } from 'react-native';

import { appThemes, type AppTheme } from './themes';

export function useAppTheme(): AppTheme {
  return appThemes[useColorScheme() === 'dark' ? 'dark' : 'light'];
}

/** Builds one style sheet per scheme, and returns a hook that selects the current one. */
export function createThemedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  buildStyles: (theme: AppTheme) => Styles,
): () => Styles {
  const stylesByScheme = {
    light: StyleSheet.create(buildStyles(appThemes.light)),
    dark: StyleSheet.create(buildStyles(appThemes.dark)),
  };
  return function useStyles() {
    return stylesByScheme[useAppTheme().scheme];
  };
}
