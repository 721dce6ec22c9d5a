import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { createThemedStyles, radius, spacing } from '../../theme';
import AppText from './AppText';
import ArchPattern from './ArchPattern';

// The approximate width of a digit in the `display` variant.
const DISPLAY_CHARACTER_WIDTH = 19;

type Props = { label?: string; value?: string; children?: ReactNode };

/** The one `brand` card of a screen. Text inside it uses `onBrand` and `onBrandSecondary`. */
export default function SummaryCard({ label, value, children }: Props) {
  const styles = useStyles();
  const { width, fontScale } = useWindowDimensions();
  const fitsDisplaySize =
    (value?.length ?? 0) * DISPLAY_CHARACTER_WIDTH * fontScale <= width - 4 * spacing.lg;

  return (
    <View style={styles.card}>
      <ArchPattern width={200} height={400} style={styles.pattern} />
      {value ? (
        <View>
          <AppText variant="small" color="onBrandSecondary">
            {label}
          </AppText>
          <AppText
            variant={fitsDisplaySize ? 'display' : 'title'}
            color="onBrand"
            numberOfLines={1}
            adjustsFontSizeToFit
          >
            {value}
          </AppText>
        </View>
      ) : null}
      {children}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  card: {
    gap: spacing.md,
    padding: spacing.lg,
    borderRadius: radius.summaryCard,
    backgroundColor: colors.brand,
    overflow: 'hidden',
  },
  pattern: { top: spacing.md, end: -spacing.xl },
}));
