import { RefreshControl, type RefreshControlProps } from 'react-native';

import { usePullToRefresh } from '@/store';
import { useTheme } from '@/theme';

interface SyncRefreshControlProps extends Partial<RefreshControlProps> {
  /** Runs beside the refresh and must not reject. */
  task?: () => Promise<void>;
}

/** Android's scroll view passes its content as `children`, so the other props are forwarded. */
export function SyncRefreshControl({ task, ...props }: SyncRefreshControlProps) {
  const { colors } = useTheme();
  return (
    <RefreshControl
      tintColor={colors.mutedText}
      colors={[colors.accent]}
      progressBackgroundColor={colors.card}
      {...props}
      {...usePullToRefresh(task)}
    />
  );
}
