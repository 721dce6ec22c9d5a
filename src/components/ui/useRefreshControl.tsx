import { useState } from 'react';
import { RefreshControl } from 'react-native';

import { useTheme } from '../../theme';

/** May return a promise; the indicator stays until it settles. */
export type RefreshHandler = () => unknown;

/** Returns a ScrollView's `refreshControl`, which spins for a pull but not for a background refetch. */
export function useRefreshControl(onRefresh: RefreshHandler | undefined) {
  const { colors } = useTheme();
  const [isRefreshing, setIsRefreshing] = useState(false);

  async function handleRefresh() {
    setIsRefreshing(true);
    try {
      await onRefresh?.();
    } finally {
      setIsRefreshing(false);
    }
  }

  if (!onRefresh) return undefined;
  return (
    <RefreshControl
      refreshing={isRefreshing}
      onRefresh={handleRefresh}
      tintColor={colors.textSecondary}
      colors={[colors.primaryText]}
      progressBackgroundColor={colors.surface}
    />
  );
}
