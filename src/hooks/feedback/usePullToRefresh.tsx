import {useState, type ReactElement} from 'react';
import {RefreshControl, type RefreshControlProps} from 'react-native';
import {useColors} from '@/styles/theme';

/** Returns a list's `refreshControl`. It spins only for a refresh that the user started. */
export function usePullToRefresh(
  refreshData: () => unknown,
): ReactElement<RefreshControlProps> {
  const colors = useColors();
  const [isRefreshing, setIsRefreshing] = useState(false);

  async function startRefresh(): Promise<void> {
    setIsRefreshing(true);
    await refreshData();
    setIsRefreshing(false);
  }

  return (
    <RefreshControl
      refreshing={isRefreshing}
      onRefresh={startRefresh}
      tintColor={colors.accent}
      colors={[colors.accent]}
      progressBackgroundColor={colors.raisedSurface}
    />
  );
}
