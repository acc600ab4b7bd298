import { useIsFetching, useQueryClient } from '@tanstack/react-query';
import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  ActivityIndicator,
  Platform,
  RefreshControl,
  StyleSheet,
  type RefreshControlProps,
} from 'react-native';
import { refreshQueries } from '@/src/api/refresh-queries';
import { color, ink, size } from '@/src/theme';
import { IconButton } from './icon-button';

const SLOW_MS = 600;

function useRefresh(): { isRefreshing: boolean; refresh: () => void } {
  const client = useQueryClient();
  const [isRefreshing, setIsRefreshing] = useState(false);
  function refresh(): void {
    setIsRefreshing(true);
    void refreshQueries(client).finally(() => setIsRefreshing(false));
  }
  return { isRefreshing, refresh };
}

/** A scroller's `refreshControl`. Android and the web pass the scroller's own props through it. */
export function PullToRefresh(props: Partial<RefreshControlProps>): ReactElement {
  const { isRefreshing, refresh } = useRefresh();
  return (
    <RefreshControl
      {...props}
      refreshing={isRefreshing}
      onRefresh={refresh}
      tintColor={ink.accent}
      colors={[ink.accent]}
      progressBackgroundColor={color.raised}
    />
  );
}

function useIsSlow(): boolean {
  const isFetching = useIsFetching() > 0;
  const [isSlow, setIsSlow] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setIsSlow(isFetching), isFetching ? SLOW_MS : 0);
    return () => clearTimeout(timer);
  }, [isFetching]);
  return isSlow;
}

/** A spinner while a slow call leaves a cached copy on screen, and a button in browsers, which can't pull. */
export function RefreshIndicator(): ReactElement | null {
  const { t } = useTranslation();
  const { isRefreshing, refresh } = useRefresh();
  if (useIsSlow() || isRefreshing)
    return <ActivityIndicator aria-label={t('common.loading')} color={ink.accent} style={styles.spinner} />;
  return Platform.OS === 'web' ? (
    <IconButton icon="refresh" tone="muted" label={t('common.refresh')} onPress={refresh} />
  ) : null;
}

const styles = StyleSheet.create({ spinner: { width: size.touch } });
