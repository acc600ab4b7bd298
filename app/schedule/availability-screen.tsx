import { getAvailability } from '@bellwether/contract/schedule/routes';
import type { WeeklyHours } from '@bellwether/contract/schedule/schemas';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { UnavailableSheet } from '@/components/schedule/team/unavailable-sheet';
import { WeekdayGrid, type GridChoice } from '@/components/schedule/weekday-grid';
import { Loaded } from '@/components/ui/loaded';
import { Screen } from '@/components/ui/screen';
import { useCurrentLocation } from '@/hooks/use-me';
import { useRead } from '@/hooks/use-read';
import { useScheduleWords } from '@/hooks/use-schedule-words';

export default function AvailabilityScreen(): ReactElement {
  const { t } = useTranslation();
  const words = useScheduleWords();
  const firstWeekday = useCurrentLocation()?.firstWeekday ?? 1;
  const availability = useRead(getAvailability, {});
  const [chosen, setChosen] = useState<GridChoice<WeeklyHours>>();
  return (
    <Screen
      isFullWidth
      title={t('schedule.availability.title')}
      subtitle={t('schedule.availability.explanation')}
    >
      <Loaded query={availability}>
        {({ unavailable }) => (
          <>
            <WeekdayGrid
              firstWeekday={firstWeekday}
              entries={unavailable}
              describe={(hours) => ({
                title: words.weeklyHours(hours),
                lines: [t('schedule.availability.cannot_work')],
                look: 'away',
              })}
              addLabel={(weekday) => t('schedule.availability.add_on', { weekday })}
              onChoose={setChosen}
            />
            {chosen && (
              <UnavailableSheet
                unavailable={unavailable}
                chosen={chosen}
                firstWeekday={firstWeekday}
                onClose={() => setChosen(undefined)}
              />
            )}
          </>
        )}
      </Loaded>
    </Screen>
  );
}
