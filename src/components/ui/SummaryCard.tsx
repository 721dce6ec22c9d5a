import type { ReactNode } from 'react';
import { View } from 'react-native';

import { createThemedStyles, radius, spacing } from '../../theme';
import AppText from './AppText';
import ArchPattern from './ArchPattern';

// The number of display-size characters that fit a card on a 320-point screen.
const MAX_DISPLAY_LENGTH = 14;

type Props = { label?: string; value?: string; children?: ReactNode };

/** The one `brand` card of a screen. Text inside it uses `onBrand` and `onBrandSecondary`. */
export default function SummaryCard({ label, value, children }: Props) {
  const styles = useStyles();

  return (
    <View style={styles.card}>
      <ArchPattern width={200} height={400} style={styles.pattern} />
      {value ? (
        <View>
          <AppText variant="small" color="onBrandSecondary">
            {label}
          </AppText>
          <AppText
            variant={value.length > MAX_DISPLAY_LENGTH ? 'title' : 'display'}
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
