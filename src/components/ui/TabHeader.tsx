import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../theme';
import AppText from './AppText';
import Row from './Row';

type Props = { title: string; eyebrow?: ReactNode; actions?: ReactNode };

export default function TabHeader({ title, eyebrow, actions }: Props) {
  return (
    <Row style={styles.header}>
      <View style={styles.titles}>
        {eyebrow}
        <AppText role="heading" variant="title" numberOfLines={1}>
          {title}
        </AppText>
      </View>
      {actions}
    </Row>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: 64,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.sm,
    paddingBottom: spacing.xs,
  },
  titles: { flex: 1, alignItems: 'flex-start' },
});
