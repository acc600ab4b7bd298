import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AtOneLocation } from '@/components/locations/at-one-location';
import { RequestsPane } from '@/components/schedule/requests/requests-pane';
import { TemplatesPane } from '@/components/schedule/templates/templates-pane';
import { WeekPane } from '@/components/schedule/week/week-pane';
import { useParams } from '@/hooks/use-navigation';

export default function ScheduleScreen(): ReactElement {
  const { t } = useTranslation();
  const { section } = useParams<'Schedule'>();
  const Pane = section === 'templates' ? TemplatesPane : section === 'requests' ? RequestsPane : WeekPane;
  return (
    <AtOneLocation title={t('schedule.title')}>{(location) => <Pane location={location} />}</AtOneLocation>
  );
}
