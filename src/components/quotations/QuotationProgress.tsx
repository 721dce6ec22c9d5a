import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { QuotationStatus } from '../../api/quotations';
import { createThemedStyles, radius, spacing } from '../../theme';
import { AppText, Row } from '../ui';

const STEPS = ['draft', 'approved', 'sent', 'accepted', 'converted'] as const;

const LAST_COMPLETED_STEPS: Record<QuotationStatus, (typeof STEPS)[number]> = {
  draft: 'draft',
  pending_approval: 'draft',
  approved: 'approved',
  sent: 'sent',
  rejected: 'sent',
  expired: 'sent',
  accepted: 'accepted',
  converted: 'converted',
};

type Props = { status: QuotationStatus };

/** Hidden from screen readers, for which the status badge says the same. */
export default function QuotationProgress({ status }: Props) {
  const { t } = useTranslation();
  const styles = useStyles();
  const currentIndex = STEPS.indexOf(LAST_COMPLETED_STEPS[status]);

  return (
    <Row aria-hidden gap="xs" style={styles.steps}>
      {STEPS.map((step, index) => (
        <View key={step} style={styles.step}>
          <View style={[styles.bar, index <= currentIndex && styles.completedBar]} />
          <AppText
            variant="tiny"
            color={index === currentIndex ? 'primaryText' : 'textSecondary'}
            numberOfLines={1}
            adjustsFontSizeToFit
          >
            {t(`quotations.status.${step}`)}
          </AppText>
        </View>
      ))}
    </Row>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  steps: { alignItems: 'flex-start' },
  step: { flex: 1, gap: spacing.xs },
  bar: { height: 4, borderRadius: radius.pill, backgroundColor: colors.surfaceVariant },
  completedBar: { backgroundColor: colors.primary },
}));
