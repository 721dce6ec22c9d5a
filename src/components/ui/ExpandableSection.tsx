import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../theme';
import AppText from './AppText';
import Card from './Card';
import Icon from './Icon';
import Touchable from './Touchable';

type Props = { title: string; summary?: string; initiallyExpanded?: boolean; children: ReactNode };

export default function ExpandableSection({
  title,
  summary,
  initiallyExpanded = false,
  children,
}: Props) {
  const [isExpanded, setIsExpanded] = useState(initiallyExpanded);

  return (
    <Card style={styles.card}>
      <Touchable
        aria-expanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
        style={styles.header}
      >
        <AppText variant="bodyStrong" style={styles.title}>
          {title}
        </AppText>
        {summary ? <AppText color="textSecondary">{summary}</AppText> : null}
        <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} color="textSecondary" />
      </Touchable>
      {isExpanded && <View style={styles.content}>{children}</View>}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, padding: 0 },
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, padding: spacing.lg },
  title: { flex: 1 },
  content: { gap: spacing.md, paddingHorizontal: spacing.lg, paddingBottom: spacing.lg },
});
