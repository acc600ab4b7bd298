import { shiftDay, weekStartOf } from '@bellwether/contract/days';
import type { Location } from '@bellwether/contract/locations/schemas';
import type { Person } from '@bellwether/contract/people/schemas';
import { getWeek } from '@bellwether/contract/schedule/routes';
import { ShiftTerms, type Shift, type Week } from '@bellwether/contract/schedule/schemas';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/button';
import { Chip } from '@/components/ui/chips';
import { EmptyState } from '@/components/ui/empty-state';
import { AddButton, IconButton } from '@/components/ui/icon-button';
import { Loaded } from '@/components/ui/loaded';
import { PeriodPicker } from '@/components/ui/period-picker';
import { Inline } from '@/components/ui/stack';
import { useIsWide } from '@/hooks/use-is-wide';
import { useCan, useMe } from '@/hooks/use-me';
import { useNavigation, useParams } from '@/hooks/use-navigation';
import { useRead } from '@/hooks/use-read';
import { useScheduleWords } from '@/hooks/use-schedule-words';
import { useSheet } from '@/hooks/use-sheet';
import { ScheduleFrame } from '../schedule-frame';
import { GenerateSheet } from '../templates/generate-sheet';
import { DayList } from './day-list';
import { countDrafts, PublishButton } from './publish-button';
import { ShiftFormSheet, type ShiftSeed } from './shift-form-sheet';
import { ShiftSheet } from './shift-sheet';
import { WeekGrid } from './week-grid';
import { WeekMenu } from './week-menu';

function useSummary(week: Week | undefined, isMine: boolean): string {
  const { t } = useTranslation();
  const words = useScheduleWords();
  const me = useMe();
  const canEdit = useCan('schedule.edit');
  if (!week) return t('common.loading');
  if (isMine || !canEdit) {
    const hours = week.people.find(({ id }) => id === me.id)?.hours ?? sumHours(week.elsewhere);
    return t('schedule.week.own_hours', { hours: words.hours(hours) });
  }
  return t('schedule.week.all_hours', {
    assigned: words.hours(sumHours(week.shifts.filter(({ assigneeId }) => assigneeId))),
    open: words.hours(sumHours(week.shifts.filter(({ assigneeId }) => !assigneeId))),
  });
}

function sumHours(shifts: Shift[]): number {
  return shifts.reduce((sum, { hours }) => sum + hours, 0);
}

function onlyOwn({ shifts, elsewhere, people }: Week, me: Person): Week {
  const own = [...shifts.filter(({ assigneeId }) => assigneeId === me.id), ...elsewhere];
  return {
    elsewhere,
    shifts: own.sort((first, second) => first.start.localeCompare(second.start)),
    people: [
      people.find(({ id }) => id === me.id) ?? { ...me, hours: sumHours(own), isOvertime: false, leave: [] },
    ],
  };
}

export function WeekPane({ location }: { location: Location }): ReactElement {
  const { t } = useTranslation();
  const words = useScheduleWords();
  const me = useMe();
  const navigation = useNavigation<'Schedule'>();
  const isWide = useIsWide();
  const canEdit = useCan('schedule.edit');
  const day = ShiftTerms.shape.day.catch(location.today).parse(useParams<'Schedule'>().day);
  const weekStart = weekStartOf(day, location.firstWeekday);
  const week = useRead(getWeek, { locationId: location.id, weekStart });
  const [isMine, setIsMine] = useState(false);
  const [openShiftId, setOpenShiftId] = useState<string>();
  const [newShift, setNewShift] = useState<ShiftSeed>();
  const generate = useSheet();

  const showDay = (chosen?: string): void => navigation.setParams({ day: chosen });
  const openShift =
    week.data && [...week.data.shifts, ...week.data.elsewhere].find(({ id }) => id === openShiftId);
  const drafts = countDrafts(week.data);
  const generateAction = { label: t('schedule.generate.title'), onPress: generate.open };

  function renderWeek(loaded: Week): ReactElement {
    const shown = isMine ? onlyOwn(loaded, me) : loaded;
    const addsInGrid = isWide && canEdit && !isMine;
    if (shown.shifts.length === 0 && !addsInGrid) {
      const reason = isMine ? 'own' : canEdit ? 'editor' : 'staff';
      return (
        <EmptyState
          icon="calendar-outline"
          title={t('schedule.week.empty')}
          message={t(`schedule.week.empty_${reason}`)}
          action={reason === 'editor' && generateAction}
        />
      );
    }
    const shared = { week: shown, weekStart, today: location.today, onOpen: setOpenShiftId };
    return isWide ? (
      <WeekGrid key={weekStart} {...shared} onAdd={addsInGrid ? setNewShift : undefined} />
    ) : (
      <DayList {...shared} day={day} onChooseDay={showDay} />
    );
  }

  return (
    <ScheduleFrame
      locationId={location.id}
      section="week"
      subtitle={useSummary(week.data, isMine)}
      mainAction={
        drafts > 0 && <PublishButton week={{ locationId: location.id, weekStart }} drafts={drafts} />
      }
      actions={
        <>
          <WeekMenu location={location} weekStart={weekStart} week={week.data} onGenerate={generate.open} />
          {canEdit && <AddButton label={t('schedule.shift.add')} onPress={() => setNewShift({ day })} />}
          {canEdit && isWide && <Button kind="secondary" {...generateAction} />}
        </>
      }
    >
      <Inline gap="hair">
        <PeriodPicker
          unit="week"
          label={words.days(weekStart, shiftDay(weekStart, 6))}
          onStep={(direction) => showDay(shiftDay(weekStart, 7 * direction))}
        />
        {weekStart !== weekStartOf(location.today, location.firstWeekday) && (
          <IconButton icon="today-outline" label={t('schedule.week.this_week')} onPress={showDay} />
        )}
        <Chip
          role="checkbox"
          label={t('schedule.week.mine')}
          aria-checked={isMine}
          isActive={isMine}
          onPress={() => setIsMine(!isMine)}
        />
      </Inline>
      <Loaded query={week}>{renderWeek}</Loaded>
      {openShift && <ShiftSheet shift={openShift} onClose={() => setOpenShiftId(undefined)} />}
      {newShift && (
        <ShiftFormSheet locationId={location.id} shift={newShift} onClose={() => setNewShift(undefined)} />
      )}
      {generate.isOpen && (
        <GenerateSheet locationId={location.id} weekStart={weekStart} onClose={generate.close} />
      )}
    </ScheduleFrame>
  );
}
