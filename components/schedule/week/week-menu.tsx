import type { Location } from '@bellwether/contract/locations/schemas';
import { copyLastWeek, discardDrafts } from '@bellwether/contract/schedule/routes';
import type { Generated, Week } from '@bellwether/contract/schedule/schemas';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmSheet } from '@/components/ui/confirm';
import { IconButton } from '@/components/ui/icon-button';
import { Row } from '@/components/ui/row';
import { Sheet } from '@/components/ui/sheet';
import { useCan } from '@/hooks/use-me';
import { useNavigation } from '@/hooks/use-navigation';
import { useWrite } from '@/hooks/use-write';
import { GeneratedSheet } from '../templates/generated-sheet';
import { CalendarFeedSheet } from './calendar-feed-sheet';
import { ExportSheet } from './export-sheet';
import { HoursSheet } from './hours-sheet';
import { countDrafts } from './publish-button';

interface Props {
  location: Location;
  weekStart: string;
  week: Week | undefined;
  onGenerate: () => void;
}

/** What is done less often than reading the week, behind one button. */
export function WeekMenu({ location, weekStart, week: loaded, onGenerate }: Props): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const canEdit = useCan('schedule.edit');
  const canExport = useCan('reports.view');
  const canRequest = useCan('schedule.request');
  const discard = useWrite(discardDrafts);
  const copy = useWrite(copyLastWeek);
  const [sheet, setSheet] = useState<'menu' | 'hours' | 'export' | 'calendar' | 'discard' | Generated>();
  const week = { locationId: location.id, weekStart };
  const drafts = countDrafts(loaded);
  const close = (): void => setSheet(undefined);
  const closeThen = (action: () => void) => (): void => {
    close();
    action();
  };

  return (
    <>
      <IconButton icon="ellipsis-horizontal" label={t('schedule.menu')} onPress={() => setSheet('menu')} />
      {sheet === 'menu' && (
        <Sheet isFlush title={t('schedule.menu')} onClose={close}>
          {canEdit && (
            <>
              <Row icon="flash" title={t('schedule.generate.title')} onPress={closeThen(onGenerate)} />
              <Row icon="copy" title={t('schedule.generate.copy')} onPress={() => copy.run(week, setSheet)} />
              {drafts > 0 && (
                <Row
                  icon="trash"
                  title={t('schedule.week.discard', { count: drafts })}
                  onPress={() => setSheet('discard')}
                />
              )}
              <Row icon="time" title={t('schedule.hours.title')} onPress={() => setSheet('hours')} />
            </>
          )}
          {canExport && (
            <Row icon="download" title={t('schedule.hours.export')} onPress={() => setSheet('export')} />
          )}
          {canEdit && (
            <Row
              hasChevron
              icon="people"
              title={t('schedule.team.title')}
              onPress={closeThen(() => navigation.navigate('ScheduleTeam'))}
            />
          )}
          {canRequest && (
            <Row
              hasChevron
              icon="remove-circle"
              title={t('schedule.availability.title')}
              onPress={closeThen(() => navigation.navigate('Availability'))}
            />
          )}
          <Row icon="calendar" title={t('schedule.feed.title')} onPress={() => setSheet('calendar')} />
        </Sheet>
      )}
      {sheet === 'hours' && <HoursSheet week={week} onClose={close} />}
      {sheet === 'export' && <ExportSheet week={week} onClose={close} />}
      {sheet === 'calendar' && <CalendarFeedSheet onClose={close} />}
      {sheet === 'discard' && (
        <ConfirmSheet
          title={t('schedule.week.discard', { count: drafts })}
          message={t('schedule.week.discard_message')}
          confirmLabel={t('common.discard')}
          onConfirm={() => discard.run(week)}
          onClose={close}
        />
      )}
      {typeof sheet === 'object' && <GeneratedSheet week={week} generated={sheet} onClose={close} />}
    </>
  );
}
