import { useState } from 'react';
import { RefreshControl, type RefreshControlProps } from 'react-native';
import { useTheme } from '@/theme';

interface PullToRefreshProps extends Pick<RefreshControlProps, 'children' | 'style'> {
  onRefresh(): Promise<unknown>;
}

/** Spins for the user's own pull only, not for a background refetch. */
export function PullToRefresh({ onRefresh, ...scrollViewProps }: PullToRefreshProps) {
  const { colors } = useTheme();
  const [isRefreshing, setIsRefreshing] = useState(false);

  function refreshContent(): void {
    setIsRefreshing(true);
    onRefresh().finally(() => setIsRefreshing(false));
  }

  // On Android the scroll view clones this element and passes itself in as `children`.
  return (
    <RefreshControl
      {...scrollViewProps}
      refreshing={isRefreshing}
      onRefresh={refreshContent}
      tintColor={colors.textSecondary}
      colors={[colors.accent]}
      progressBackgroundColor={colors.surface}
    />
  );
}
