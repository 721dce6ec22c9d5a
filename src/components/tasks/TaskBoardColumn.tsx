import { FlashList } from '@shopify/flash-list';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Task } from '../../api/tasks';
import { useFormatters } from '../../hooks/useFormatters';
import { createThemedStyles, radius, spacing } from '../../theme';
import { AppText, Row, useBottomInset } from '../ui';
import { FLOATING_ACTION_CLEARANCE } from '../ui/layout';
import { useRefreshControl, type RefreshHandler } from '../ui/useRefreshControl';
import TaskCard from './TaskCard';
import type { TaskColumn } from './taskColumns';

type Props = { column: TaskColumn; tasks: readonly Task[]; onRefresh: RefreshHandler };

export default function TaskBoardColumn({ column, tasks, onRefresh }: Props) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { formatNumber } = useFormatters();
  const refreshControl = useRefreshControl(onRefresh);
  const paddingBottom = useBottomInset() + FLOATING_ACTION_CLEARANCE;

  return (
    <FlashList
      data={tasks}
      keyExtractor={(task) => task.id}
      renderItem={({ item }) => (
        <View style={styles.item}>
          <TaskCard task={item} />
        </View>
      )}
      ListHeaderComponent={
        <Row style={styles.header}>
          <AppText role="heading" variant="bodyStrong">
            {t(`tasks.status.${column}`)}
          </AppText>
          <AppText color="textSecondary">{formatNumber(tasks.length)}</AppText>
        </Row>
      }
      ListEmptyComponent={
        <AppText variant="small" color="textSecondary" align="center" style={styles.empty}>
          {t(`tasks.board.empty_column.${column}`)}
        </AppText>
      }
      ListFooterComponent={<View style={styles.footer} />}
      refreshControl={refreshControl}
      showsVerticalScrollIndicator={false}
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={{ paddingBottom }}
    />
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  header: {
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.md,
    paddingBottom: spacing.xs,
    borderTopStartRadius: radius.card,
    borderTopEndRadius: radius.card,
    backgroundColor: colors.surfaceVariant,
  },
  item: {
    paddingHorizontal: spacing.sm,
    paddingTop: spacing.sm,
    backgroundColor: colors.surfaceVariant,
  },
  empty: { padding: spacing.xxl, backgroundColor: colors.surfaceVariant },
  footer: {
    height: spacing.md,
    borderBottomStartRadius: radius.card,
    borderBottomEndRadius: radius.card,
    backgroundColor: colors.surfaceVariant,
  },
}));
