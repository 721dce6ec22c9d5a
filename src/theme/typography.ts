export const fontFamilies = {
  regular: 'IBMPlexSansArabic-Regular',
  medium: 'IBMPlexSansArabic-Medium',
  semibold: 'IBMPlexSansArabic-SemiBold',
} as const;

/** The argument of expo-font's `useFonts`. Each weight is a family, so never set `fontWeight`. */
export const fontAssets = {
  [fontFamilies.regular]: require('../../assets/fonts/IBMPlexSansArabic-Regular.ttf'),
  [fontFamilies.medium]: require('../../assets/fonts/IBMPlexSansArabic-Medium.ttf'),
  [fontFamilies.semibold]: require('../../assets/fonts/IBMPlexSansArabic-SemiBold.ttf'),
};

// The large sizes have taller lines than Latin text needs, so that Arabic glyphs are not clipped.
export const typography = {
  display: { fontFamily: fontFamilies.semibold, fontSize: 34, lineHeight: 46 },
  title: { fontFamily: fontFamilies.semibold, fontSize: 26, lineHeight: 36 },
  subtitle: { fontFamily: fontFamilies.semibold, fontSize: 20, lineHeight: 28 },
  heading: { fontFamily: fontFamilies.semibold, fontSize: 17, lineHeight: 24 },
  bodyStrong: { fontFamily: fontFamilies.semibold, fontSize: 15, lineHeight: 22 },
  body: { fontFamily: fontFamilies.regular, fontSize: 15, lineHeight: 22 },
  labelStrong: { fontFamily: fontFamilies.semibold, fontSize: 13, lineHeight: 18 },
  label: { fontFamily: fontFamilies.medium, fontSize: 13, lineHeight: 18 },
  small: { fontFamily: fontFamilies.regular, fontSize: 13, lineHeight: 18 },
  tiny: { fontFamily: fontFamilies.medium, fontSize: 11, lineHeight: 16 },
} as const;

export type TextVariant = keyof typeof typography;
