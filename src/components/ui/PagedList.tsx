import { FlashList } from '@shopify/flash-list';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, ScrollView, StyleSheet, View } from 'react-native';

import { spacing, useTheme } from '../../theme';
import Banner from './Banner';
import EmptyState, { type EmptyStateProps } from './EmptyState';
import ErrorState from './ErrorState';
import GroupedItem from './GroupedItem';
import { FLOATING_ACTION_CLEARANCE, useBottomInset } from './layout';
import ListSkeleton from './ListSkeleton';
import NoResultsState from './NoResultsState';
import { useRefreshControl, type RefreshHandler } from './useRefreshControl';

type Props<Item> = {
  items: readonly Item[];
  renderItem: (item: Item, index: number) => ReactElement;
  keyExtractor: (item: Item) => string;
  empty: EmptyStateProps;
  /** `rows` draws the items as one card with dividers; `cards` only spaces them. */
  variant?: 'rows' | 'cards';
  isLoading?: boolean;
  isLoadingMore?: boolean;
  /** Shows "No results" in place of `empty` while a search or filter applies. */
  isFiltered?: boolean;
  /** Replaces the list when `items` is empty, and otherwise follows the last item. */
  error?: { message: string } | null;
  errorTitle?: string;
  onRefresh?: RefreshHandler;
  /** Defaults to `onRefresh`. */
  onRetry?: () => void;
  onEndReached?: () => void;
  /** Scrolls with the items. Keep a search field outside the list, where it is never remounted. */
  header?: ReactNode;
  skeleton?: ReactNode;
  getItemType?: (item: Item) => string;
};

export default function PagedList<Item>({
  items,
  renderItem,
  keyExtractor,
  empty,
  variant = 'rows',
  isLoading = false,
  isLoadingMore = false,
  isFiltered = false,
  error,
  errorTitle,
  onRefresh,
  onRetry = onRefresh,
  onEndReached,
  header,
  skeleton = <ListSkeleton variant={variant} />,
  getItemType,
}: Props<Item>) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const refreshControl = useRefreshControl(onRefresh);
  const paddingBottom = useBottomInset() + FLOATING_ACTION_CLEARANCE;
  const headerView = header ? <View style={styles.header}>{header}</View> : null;

  function renderPlaceholder() {
    if (isLoading) return skeleton;
    if (error)
      return <ErrorState title={errorTitle} message={error.message} onRetry={() => onRetry?.()} />;
    return isFiltered ? <NoResultsState /> : <EmptyState {...empty} />;
  }

  function renderFooter() {
    if (isLoadingMore) {
      return (
        <ActivityIndicator aria-label={t('common.states.loading')} color={colors.textSecondary} />
      );
    }
    if (!error) return null;
    return (
      <Banner
        message={error.message}
        action={onRetry && { label: t('common.actions.retry'), onPress: onRetry }}
      />
    );
  }

  if (items.length === 0) {
    return (
      <ScrollView
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        refreshControl={refreshControl}
        contentContainerStyle={[styles.content, styles.placeholder, { paddingBottom }]}
      >
        {headerView}
        {renderPlaceholder()}
      </ScrollView>
    );
  }
  return (
    <FlashList
      data={items}
      keyExtractor={keyExtractor}
      getItemType={getItemType}
      renderItem={({ item, index }) =>
        variant === 'rows' ? (
          <GroupedItem isFirst={index === 0} isLast={index === items.length - 1}>
            {renderItem(item, index)}
          </GroupedItem>
        ) : (
          <View style={index > 0 && styles.spaced}>{renderItem(item, index)}</View>
        )
      }
      ListHeaderComponent={headerView}
      ListFooterComponent={<View style={styles.spaced}>{renderFooter()}</View>}
      refreshControl={refreshControl}
      onEndReached={isLoadingMore ? undefined : onEndReached}
      onEndReachedThreshold={1}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      // Otherwise a record added at the top is inserted above the viewport.
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={{ ...styles.content, paddingBottom }}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.lg, paddingTop: spacing.sm },
  placeholder: { flexGrow: 1 },
  header: { gap: spacing.md, paddingBottom: spacing.md },
  spaced: { paddingTop: spacing.md },
});
