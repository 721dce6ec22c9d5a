import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { CachedGuest } from '../../offline/checkin/types';
import { radius, spacing, useTheme } from '../../theme';
import { AppText, Icon, Row } from '../ui';

type Props = { guest: CachedGuest };

/** What the door must not miss about an admitted guest: VIP, and their table or note. */
export default function ScanResultMarks({ guest: { isVip, note } }: Props) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  if (!isVip && !note) return null;

  return (
    <Row wrap>
      {isVip && (
        <Row gap="xs" style={[styles.mark, { backgroundColor: colors.black }]}>
          <Icon name="crown" color="accent" />
          <AppText variant="heading" color="accent">
            {t('checkin.result.vip')}
          </AppText>
        </Row>
      )}
      {note ? (
        <Row gap="xs" style={[styles.mark, { backgroundColor: colors.black }]}>
          <Icon name="note-text-outline" color="white" />
          <AppText variant="heading" color="white" style={styles.note}>
            {note}
          </AppText>
        </Row>
      ) : null}
    </Row>
  );
}

const styles = StyleSheet.create({
  mark: {
    maxWidth: '100%',
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: radius.input,
  },
  note: { flexShrink: 1 },
});
