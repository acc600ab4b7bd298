import type { Dashboard } from '@bellwether/contract/dashboard/schemas';
import { daysBetween } from '@bellwether/contract/days';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/ui/banner';
import { useFormat } from '@/hooks/use-format';
import { useScreenLink } from '@/hooks/use-screens';
import { describeProblem } from '@/src/i18n';

/** Figures turn stale by the clock alone, which nothing announces. */
export const SYNC_WATCH = { refetchInterval: 5 * 60_000 };

export function SyncBanner({
  dashboard,
  isOutdated,
}: {
  dashboard: Dashboard;
  isOutdated: boolean;
}): ReactElement | null {
  const { t } = useTranslation();
  const format = useFormat();
  const { syncStatus, syncWay, syncError, lastSyncedOn, today, hasVisitData } = dashboard;
  const upload = useScreenLink('Sources', t('dashboard.upload'));
  const review = useScreenLink('Sources', t('dashboard.review'));

  if (syncStatus === 'error')
    return (
      <Banner
        tone="bad"
        icon="alert-circle"
        message={t('dashboard.sync_failed')}
        detail={syncError && describeProblem(syncError)}
        action={review}
      />
    );
  if (isOutdated) return <Banner tone="warning" icon="time" message={t('dashboard.not_refreshed')} />;
  if (!lastSyncedOn)
    return <Banner tone="accent" icon="cloud-upload" message={t('dashboard.no_data')} action={upload} />;
  if (syncStatus === 'stale' && syncWay === 'upload') {
    const age = daysBetween(lastSyncedOn, today);
    const day = format.day(lastSyncedOn, age < 7 ? { weekday: 'long' } : undefined);
    return (
      <Banner
        tone="muted"
        icon="document-text"
        message={t(`dashboard.uploaded.${age === 0 ? 'today' : age < 7 ? 'this_week' : 'earlier'}`, { day })}
        action={upload}
      />
    );
  }
  if (syncStatus === 'stale')
    return <Banner tone="warning" icon="time" message={t('dashboard.stale')} action={review} />;
  return hasVisitData ? null : (
    <Banner tone="accent" icon="footsteps" message={t('members.no_visits_message')} action={upload} />
  );
}
