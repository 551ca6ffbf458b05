import { useState } from 'react';
import { RefreshControl } from 'react-native';
import { colors } from '../constants/theme';

/** Returns the `refreshControl` of a list. The spinner shows only for a pull, not for background refetches. */
export function useRefreshControl(onRefresh?: () => unknown) {
  const [isRefreshing, setIsRefreshing] = useState(false);

  async function refreshContent() {
    setIsRefreshing(true);
    try {
      await onRefresh?.();
    } finally {
      setIsRefreshing(false);
    }
  }

  return (
    onRefresh && (
      <RefreshControl
        refreshing={isRefreshing}
        onRefresh={refreshContent}
        tintColor={colors.accent}
        colors={[colors.accent]}
        progressBackgroundColor={colors.surfaceRaised}
      />
    )
  );
}
