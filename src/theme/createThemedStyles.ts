import { StyleSheet } from 'react-native';

import type { ColorScheme } from './colors';
import { useTheme, type Theme } from './ThemeProvider';

/** Call at module level. Returns a hook whose style sheet is built once per color scheme. */
export function createThemedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  buildStyles: (theme: Theme) => Styles,
): () => Styles {
  const styleSheets = new Map<ColorScheme, Styles>();

  function getStyleSheet(theme: Theme): Styles {
    const styleSheet = styleSheets.get(theme.colorScheme) ?? StyleSheet.create(buildStyles(theme));
    styleSheets.set(theme.colorScheme, styleSheet);
    return styleSheet;
  }

  return function useStyles() {
    return getStyleSheet(useTheme());
  };
}
