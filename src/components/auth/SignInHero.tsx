import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useLanguage } from '../../hooks/useLanguage';
import { createThemedStyles, radius, sizes, spacing } from '../../theme';
import { AppText, ArchPattern, BrandMark, Icon, Touchable } from '../ui';

/** The navy top of the sign-in screen, with the language toggle. */
export default function SignInHero() {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { language, changeLanguage } = useLanguage();
  const otherLanguage = language === 'ar' ? 'en' : 'ar';

  return (
    <View style={[styles.hero, { paddingTop: insets.top + spacing.md }]}>
      <ArchPattern width={300} height={440} style={styles.arches} />
      <View style={styles.content}>
        <Touchable
          aria-label={t(`auth.languages.${otherLanguage}`)}
          onPress={() => changeLanguage(otherLanguage)}
          style={styles.languageButton}
        >
          <Icon name="web" size={18} color="onBrand" />
          <AppText variant="label" color="onBrand">
            {t(`auth.languages.${otherLanguage}`)}
          </AppText>
        </Touchable>
        <View style={styles.introduction}>
          <View style={styles.brand}>
            <BrandMark size={64} />
            <AppText variant="title" color="onBrand">
              {t('common.app_name')}
            </AppText>
          </View>
          <AppText variant="title" color="onBrand" style={styles.tagline}>
            {t('auth.sign_in.tagline')}
          </AppText>
        </View>
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  hero: {
    flexGrow: 1,
    paddingBottom: radius.sheet + spacing.xxl,
    marginBottom: -radius.sheet,
    backgroundColor: colors.brand,
    overflow: 'hidden',
  },
  arches: { bottom: 0, end: 0 },
  content: {
    flexGrow: 1,
    justifyContent: 'space-between',
    gap: spacing.xxl,
    alignSelf: 'center',
    width: '100%',
    maxWidth: sizes.maxContentWidth,
    paddingHorizontal: spacing.xxl,
  },
  languageButton: {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'flex-end',
    gap: 6,
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.lg,
    borderRadius: radius.pill,
    backgroundColor: colors.onBrandContainer,
  },
  introduction: { gap: spacing.sm },
  // The mark's artwork has a margin of its own.
  brand: { flexDirection: 'row', alignItems: 'center', marginStart: -spacing.md },
  tagline: { fontSize: 29, lineHeight: 41 },
}));
