import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { hasStatus, isRefusal, problemOfError } from '@/src/api/api-error';
import { describeProblem } from '@/src/i18n';
import { color, corner, space } from '@/src/theme';
import { EmptyState } from './empty-state';
import { Stack } from './stack';

interface Props<Data> {
  query: { data: Data | undefined; error: unknown; refetch: () => unknown };
  children: (data: Data) => ReactNode;
  /** Gives the skeleton margins, where the content runs from edge to edge. */
  isInset?: boolean;
}

function Skeleton({ isInset }: { isInset?: boolean }): ReactElement {
  const { t } = useTranslation();
  return (
    <Stack role="progressbar" aria-label={t('common.loading')} gap="snug" style={isInset && styles.inset}>
      {[0.9, 0.6, 0.4, 0.2].map((opacity) => (
        <View key={opacity} style={[styles.bone, { opacity }]} />
      ))}
    </Stack>
  );
}

export function NoAccess(): ReactElement {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon="lock-closed-outline"
      title={describeProblem({ code: 'forbidden' })}
      message={t('common.ask_for_access')}
    />
  );
}

/** Shows a query's data, or why there is none. A cached copy outlives an outage, but not a refusal. */
export function Loaded<Data>({ query: { data, error, refetch }, children, isInset }: Props<Data>): ReactNode {
  const { t } = useTranslation();
  if (data !== undefined && !isRefusal(error)) return children(data);
  if (!error) return <Skeleton isInset={isInset} />;
  if (hasStatus(error, 403)) return <NoAccess />;
  return (
    <EmptyState
      icon={hasStatus(error, 0) ? 'cloud-offline-outline' : 'alert-circle-outline'}
      title={t('common.load_failed')}
      message={describeProblem(problemOfError(error))}
      action={{ kind: 'secondary', label: t('common.retry'), onPress: refetch }}
    />
  );
}

const styles = StyleSheet.create({
  inset: { padding: space.base },
  bone: { height: 68, borderRadius: corner.card, backgroundColor: color.raised },
});
