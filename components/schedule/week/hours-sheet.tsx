import { shiftDay } from '@bellwether/contract/days';
import { getWeek } from '@bellwether/contract/schedule/routes';
import type { WeekAtLocation } from '@bellwether/contract/schedule/schemas';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Avatar } from '@/components/ui/avatar';
import { EmptyState } from '@/components/ui/empty-state';
import { Loaded } from '@/components/ui/loaded';
import { Row } from '@/components/ui/row';
import { Sheet } from '@/components/ui/sheet';
import { useRead } from '@/hooks/use-read';
import { useScheduleWords } from '@/hooks/use-schedule-words';
import { WeekHours } from './week-hours';

export function HoursSheet({ week, onClose }: { week: WeekAtLocation; onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const words = useScheduleWords();
  const query = useRead(getWeek, week);
  return (
    <Sheet
      isFlush
      title={t('schedule.hours.title')}
      subtitle={t('schedule.hours.explanation', {
        days: words.days(week.weekStart, shiftDay(week.weekStart, 6)),
      })}
      onClose={onClose}
    >
      <Loaded isInset query={query}>
        {({ people }) =>
          people.length === 0 ? (
            <EmptyState icon="people-outline" title={t('schedule.team.nobody')} />
          ) : (
            people.map((person) => (
              <Row
                key={person.id}
                title={person.name}
                leading={<Avatar {...person} size={32} />}
                trailing={<WeekHours {...person} />}
              />
            ))
          )
        }
      </Loaded>
    </Sheet>
  );
}
