import { Image } from 'expo-image';
import { LinearGradient } from 'expo-linear-gradient';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Event } from '../../api/events';
import type { Microsite } from '../../api/microsite';
import { useFormatters } from '../../hooks/useFormatters';
import { useWorkspace } from '../../hooks/useSession';
import { createThemedStyles, radius, sizes, spacing, useTheme } from '../../theme';
import { joinDetails } from '../../utils/bidi';
import { getLocalizedText } from '../../utils/localizedText';
import { AppText, ArchPattern, Avatar, Button, Card } from '../ui';

type Props = { event: Event; microsite: Microsite; onEdit: () => void };

/** A miniature of the top of the public page. */
export default function MicrositeCard({ event, microsite, onEdit }: Props) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { colors } = useTheme();
  const { language, formatDateRange } = useFormatters();
  const workspace = useWorkspace();
  const logoUrl = microsite.logoUrl ?? workspace.logoUrl;
  const description = getLocalizedText(microsite.description, language).replace(/\s+/g, ' ');
  const dates = formatDateRange(event.startAt, event.endAt, event.timezone);

  return (
    <Card style={styles.card}>
      <View style={styles.hero}>
        {microsite.coverUrl ? (
          <>
            <Image source={microsite.coverUrl} style={StyleSheet.absoluteFill} />
            <LinearGradient
              colors={[`${colors.brand}20`, colors.brand]}
              style={StyleSheet.absoluteFill}
            />
          </>
        ) : (
          <ArchPattern width={220} height={400} style={styles.pattern} />
        )}
        {logoUrl ? (
          <Image source={logoUrl} contentFit="contain" style={styles.logo} />
        ) : (
          <Avatar name={workspace.name} size={sizes.touchTarget} />
        )}
        <View>
          <AppText variant="title" color="onBrand" numberOfLines={3}>
            {event.name}
          </AppText>
          <AppText variant="small" color="onBrandSecondary">
            {joinDetails([dates, event.venue])}
          </AppText>
        </View>
      </View>
      <View style={styles.body}>
        <AppText color="textSecondary" numberOfLines={2}>
          {description || t('microsite.no_description')}
        </AppText>
        <Button
          variant="secondary"
          icon="pencil-outline"
          label={t('microsite.edit')}
          onPress={onEdit}
        />
      </View>
    </Card>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  card: { gap: 0, padding: 0, overflow: 'hidden', borderRadius: radius.summaryCard },
  hero: {
    minHeight: 190,
    justifyContent: 'space-between',
    gap: spacing.lg,
    padding: spacing.lg,
    overflow: 'hidden',
    backgroundColor: colors.brand,
  },
  pattern: { top: spacing.md, end: -spacing.xl },
  logo: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    borderRadius: radius.input,
    backgroundColor: colors.onBrand,
  },
  body: { gap: spacing.md, padding: spacing.lg },
}));
