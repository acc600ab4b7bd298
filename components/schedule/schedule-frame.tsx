import { countWaitingRequests } from '@bellwether/contract/schedule/request-routes';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { PermissionBanner } from '@/components/notifications/permission-banner';
import { ChipTabs } from '@/components/ui/chips';
import { Screen } from '@/components/ui/screen';
import { Inline } from '@/components/ui/stack';
import { useIsWide } from '@/hooks/use-is-wide';
import { useCan } from '@/hooks/use-me';
import { useNavigation } from '@/hooks/use-navigation';
import { useRead } from '@/hooks/use-read';

const SECTIONS = ['week', 'templates', 'requests'] as const;
export type ScheduleSection = (typeof SECTIONS)[number];

interface Props {
  locationId: string;
  section: ScheduleSection;
  subtitle: string;
  actions?: ReactNode;
  /** Beside the title on a tablet, and under the content on a phone. */
  mainAction?: ReactNode;
  children: ReactNode;
}

/** The heading and tabs that the schedule's sections share. */
export function ScheduleFrame({
  locationId,
  section,
  subtitle,
  actions,
  mainAction,
  children,
}: Props): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation<'Schedule'>();
  const isWide = useIsWide();
  const canEdit = useCan('schedule.edit');
  const waiting = useRead(countWaitingRequests, { locationId }).data?.count;
  const options = SECTIONS.filter((value) => canEdit || value !== 'templates').map((value) => ({
    value,
    label:
      value === 'requests' && waiting
        ? t('schedule.sections.requests_waiting', { waiting })
        : t(`schedule.sections.${value}`),
  }));

  return (
    <Screen
      isFullWidth
      title={t('schedule.title')}
      subtitle={subtitle}
      actions={
        <Inline gap={isWide ? 'tight' : 'hair'}>
          {actions}
          {isWide && mainAction}
        </Inline>
      }
      footer={!isWide && mainAction}
    >
      <ChipTabs
        options={options}
        value={section}
        onChange={(chosen) => navigation.setParams({ section: chosen })}
      />
      <PermissionBanner about="schedule" />
      {children}
    </Screen>
  );
}
