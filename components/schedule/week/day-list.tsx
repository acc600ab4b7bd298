import { daysOfWeek, isAwayOn } from '@bellwether/contract/schedule/rules';
import type { Week } from '@bellwether/contract/schedule/schemas';
import { Fragment, memo, useDeferredValue, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Text } from '@/components/ui/text';
import { useFormat } from '@/hooks/use-format';
import { useScheduleWords } from '@/hooks/use-schedule-words';
import { DayStrip } from './day-strip';
import { ShiftCard } from './shift-card';

const SCREENFUL = 6;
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

const Days = memo(function Days({ week, weekStart, day: chosen, today, onOpen }: Props): ReactElement[] {
  const { t } = useTranslation();
  const format = useFormat();
  const words = useScheduleWords();
  // What is in view is drawn first, and the rest without holding up taps.
  const isWhole = useDeferredValue(true, false);
  const ahead = week.shifts.filter(({ day }) => day >= chosen).slice(0, isWhole ? undefined : SCREENFUL);
  const lastDay = ahead[(isWhole ? ENOUGH_SHIFTS : SCREENFUL) - 1]?.day;

  function renderDay(day: string): ReactElement {
    const shifts = ahead.filter((shift) => shift.day === day);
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

  return daysOfWeek(weekStart)
    .filter((day) => day >= chosen && day <= (lastDay ?? day))
    .map(renderDay);
});

/** The week on a phone: a strip of days, over the shifts from the chosen day on. */
export function DayList(props: Props): ReactElement {
  const { t } = useTranslation();
  const words = useScheduleWords();
  const { week, weekStart, day, today, onChooseDay } = props;
  const inOvertime = week.people.flatMap(({ name, hours, isOvertime }) =>
    isOvertime && hours ? [`${name} (${words.hours(hours)})`] : [],
  );
  return (
    <>
      <DayStrip weekStart={weekStart} day={day} today={today} shifts={week.shifts} onChoose={onChooseDay} />
      {inOvertime.length > 0 && (
        <Text variant="label" tone="warning">
          {t('schedule.week.overtime', { names: inOvertime.join(', ') })}
        </Text>
      )}
      <Days key={day} {...props} />
    </>
  );
}
