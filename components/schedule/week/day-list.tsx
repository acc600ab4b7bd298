import { daysOfWeek, isAwayOn } from '@bellwether/contract/schedule/rules';
import type { Week } from '@bellwether/contract/schedule/schemas';
import { Fragment, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Text } from '@/components/ui/text';
import { useFormat } from '@/hooks/use-format';
import { useScheduleWords } from '@/hooks/use-schedule-words';
import { DayStrip } from './day-strip';
import { ShiftCard } from './shift-card';

/** Once the list is this long, later days are left to the strip. */
const ENOUGH_SHIFTS = 60;

interface Props {
  week: Week;
  weekStart: string;
  day: string;
  today: string;
  onChooseDay: (day: string) => void;
  onOpen: (shiftId: string) => void;
}

/** The week on a phone: a strip of days, over the shifts from the chosen day on. */
export function DayList({ week, weekStart, day: chosen, today, onChooseDay, onOpen }: Props): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const words = useScheduleWords();
  const lastDay = week.shifts.filter(({ day }) => day >= chosen)[ENOUGH_SHIFTS]?.day;
  const inOvertime = week.people.flatMap(({ name, hours, isOvertime }) =>
    isOvertime && hours ? [`${name} (${words.hours(hours)})`] : [],
  );

  function renderDay(day: string): ReactElement {
    const shifts = week.shifts.filter((shift) => shift.day === day);
    const away = week.people.filter(({ leave }) => isAwayOn(day, leave));
    return (
      <Fragment key={day}>
        <Text role="heading" aria-level={2} variant="row">
          {day === today ? t('schedule.week.today', { day: format.day(day) }) : words.day(day)}
        </Text>
        {shifts.map((shift) => (
          <ShiftCard key={shift.id} shift={shift} onPress={() => onOpen(shift.id)} />
        ))}
        {shifts.length === 0 && <Text variant="detail">{t('schedule.week.no_shifts')}</Text>}
        {away.length > 0 && (
          <Text variant="detail">
            {t('schedule.week.away', { names: away.map(({ name }) => name).join(', ') })}
          </Text>
        )}
      </Fragment>
    );
  }

  return (
    <>
      <DayStrip
        weekStart={weekStart}
        day={chosen}
        today={today}
        shifts={week.shifts}
        onChoose={onChooseDay}
      />
      {inOvertime.length > 0 && (
        <Text variant="label" tone="warning">
          {t('schedule.week.overtime', { names: inOvertime.join(', ') })}
        </Text>
      )}
      {daysOfWeek(weekStart)
        .filter((day) => day >= chosen && day <= (lastDay ?? day))
        .map(renderDay)}
    </>
  );
}
