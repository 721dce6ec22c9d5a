export type ColorScheme = 'light' | 'dark';

const sharedColors = {
  inputBorder: '#8F887D',
  onPrimary: '#F8FAFC',
  onBrand: '#F8FAFC',
  onBrandSecondary: '#BFC8DA',
  onBrandContainer: 'rgba(248, 250, 252, 0.14)',
  accent: '#E9C783',
  onAccent: '#1D2740',
  scanSuccess: '#15803D',
  scanWarning: '#FFC107',
  scanDanger: '#C62828',
  white: '#FFFFFF',
  black: '#17171C',
};

const lightColors = {
  ...sharedColors,
  background: '#F0EBE6',
  surface: '#FCFAF7',
  surfaceVariant: '#E4DED6',
  surfaceSelected: '#FCFAF7',
  border: '#DDD6CC',
  scrim: 'rgba(23, 23, 28, 0.5)',
  text: '#17171C',
  textSecondary: '#5C5C66',
  primary: '#293856',
  primaryText: '#293856',
  primaryContainer: '#DEE2EA',
  brand: '#293856',
  chartAccent: '#B9872F',
  success: '#17693A',
  successContainer: '#DCEEE0',
  warning: '#7A4F00',
  warningContainer: '#FBEBC4',
  danger: '#A8231C',
  dangerContainer: '#F9DEDB',
  info: '#1F559A',
  infoContainer: '#DCE8F7',
};

export type ColorName = keyof typeof lightColors;
export type Colors = Record<ColorName, string>;

const darkColors: Colors = {
  ...sharedColors,
  background: '#1B1A18',
  surface: '#292724',
  surfaceVariant: '#363430',
  surfaceSelected: '#54514B',
  border: '#3D3A36',
  scrim: 'rgba(0, 0, 0, 0.7)',
  text: '#F5F5F4',
  textSecondary: '#ADABA6',
  primary: '#2D67E3',
  primaryText: '#9DBBFF',
  primaryContainer: '#2B3550',
  brand: '#222E48',
  chartAccent: '#E9C783',
  success: '#79D69B',
  successContainer: '#1C3526',
  warning: '#F3C55B',
  warningContainer: '#3D3114',
  danger: '#FF9C93',
  dangerContainer: '#44211E',
  info: '#93BDF7',
  infoContainer: '#1D2E47',
};

export const palettes: Record<ColorScheme, Colors> = { light: lightColors, dark: darkColors };

export type Tone = 'neutral' | 'primary' | 'success' | 'warning' | 'danger' | 'info';

/** The foreground and container colors of each tone. Every pair meets WCAG AA. */
export const tones: Record<Tone, { foreground: ColorName; container: ColorName }> = {
  neutral: { foreground: 'textSecondary', container: 'surfaceVariant' },
  primary: { foreground: 'primaryText', container: 'primaryContainer' },
  success: { foreground: 'success', container: 'successContainer' },
  warning: { foreground: 'warning', container: 'warningContainer' },
  danger: { foreground: 'danger', container: 'dangerContainer' },
  info: { foreground: 'info', container: 'infoContainer' },
};
