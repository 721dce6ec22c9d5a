export { tones, type ColorName, type ColorScheme, type Tone } from './colors';
export { createThemedStyles } from './createThemedStyles';
export { radius, sizes, spacing } from './metrics';
export { default as ThemeProvider, useTheme } from './ThemeProvider';
export { fontAssets, fontFamilies, typography, type TextVariant } from './typography';
