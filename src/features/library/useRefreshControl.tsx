import type { ReactElement } from 'react';
import { RefreshControl, type RefreshControlProps } from 'react-native';
import { useSession } from '../../sync/session/useSession';
import { useTheme } from '../../ui/theme';
import { useRefresh } from './useRefresh';

/** Returns a list's pull-to-refresh control, which syncs the library and also calls `onRefresh`. */
export function useRefreshControl(
  onRefresh?: () => void,
): ReactElement<RefreshControlProps> | undefined {
  const { colors } = useTheme();
  const { isSignedIn } = useSession();
  const { isRefreshing, refreshLibrary } = useRefresh();
  return isSignedIn ? (
    <RefreshControl
      refreshing={isRefreshing}
      onRefresh={() => {
        onRefresh?.();
        void refreshLibrary();
      }}
      tintColor={colors.primary}
      colors={[colors.primary]}
      progressBackgroundColor={colors.surface}
    />
  ) : undefined;
}
