import { DefaultTheme, type Theme } from '@react-navigation/native';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { useEffect, useMemo } from 'react';

import { useTheme } from '../theme';

/** Maps the app's theme to React Navigation's, and to the window that shows during rotation. */
export function useNavigationTheme(): Theme {
  const { colors, colorScheme } = useTheme();

  useEffect(() => {
    void setBackgroundColorAsync(colors.background);
  }, [colors]);

  return useMemo(
    () => ({
      dark: colorScheme === 'dark',
      fonts: DefaultTheme.fonts,
      colors: {
        primary: colors.primaryText,
        background: colors.background,
        card: colors.surface,
        text: colors.text,
        border: colors.border,
        notification: colors.danger,
      },
    }),
    [colors, colorScheme],
  );
}
