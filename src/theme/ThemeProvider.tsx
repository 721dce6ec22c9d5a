import { createContext, useContext, type ReactNode } from 'react';

import { palettes, type Colors, type ColorScheme } from './colors';

export type Theme = { colorScheme: ColorScheme; colors: Colors };

const themes: Record<ColorScheme, Theme> = {
  light: { colorScheme: 'light', colors: palettes.light },
  dark: { colorScheme: 'dark', colors: palettes.dark },
};

const ThemeContext = createContext(themes.light);

type Props = { colorScheme: ColorScheme; children: ReactNode };

export default function ThemeProvider({ colorScheme, children }: Props) {
  return <ThemeContext value={themes[colorScheme]}>{children}</ThemeContext>;
}

export function useTheme(): Theme {
  return useContext(ThemeContext);
}
