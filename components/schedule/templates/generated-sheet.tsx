import { shiftDay } from '@bellwether/contract/days';
import { getWeek } from '@bellwether/contract/schedule/routes';
import type { Generated, WeekAtLocation } from '@bellwether/contract/schedule/schemas';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/ui/banner';
import { Button } from '@/components/ui/button';
import { Row, RowGroup } from '@/components/ui/row';
import { Sheet } from '@/components/ui/sheet';
import { Text } from '@/components/ui/text';
import { useNavigation } from '@/hooks/use-navigation';
import { useRead } from '@/hooks/use-read';
import { useScheduleWords } from '@/hooks/use-schedule-words';
import { countDrafts, PublishButton } from '../week/publish-button';

interface Props {
  week: WeekAtLocation;
  generated: Generated;
  onClose: () => void;
}

/** What generating or copying did and why, with the way on to publishing. Closing it shows that week. */
export function GeneratedSheet({ week, generated: { created, notes }, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const words = useScheduleWords();
  const navigation = useNavigation<'Schedule'>();
  const drafts = Math.max(created.length, countDrafts(useRead(getWeek, week).data));
  const exceptions = notes.filter(({ reason }) => reason !== 'already_there');
  const alreadyThere = notes.length - exceptions.length;

  function handleClose(): void {
    onClose();
    navigation.setParams({ section: 'week', day: week.weekStart });
  }

  return (
    <Sheet
      title={
        created.length > 0
          ? t('schedule.generate.added', { count: created.length })
          : t('schedule.generate.nothing_added')
      }
      subtitle={words.days(week.weekStart, shiftDay(week.weekStart, 6))}
      onClose={handleClose}
      footer={
        <>
          {drafts > 0 && <PublishButton week={week} drafts={drafts} onDone={handleClose} />}
          <Button kind="secondary" label={t('schedule.generate.review')} onPress={handleClose} />
        </>
      }
    >
      {notes.length === 0 &&
        (created.length > 0 ? (
          <Banner tone="good" icon="checkmark-circle" message={t('schedule.generate.all_clear')} />
        ) : (
          <Text tone="muted">{t('schedule.generate.no_source')}</Text>
        ))}
      {alreadyThere > 0 && (
        <Banner
          tone="muted"
          icon="information-circle"
          message={t('schedule.generate.already_there', { count: alreadyThere })}
        />
      )}
      {exceptions.length > 0 && (
        <RowGroup>
          {exceptions.map((note, index) => (
            <Row key={index} title={words.when(note)} detail={note.assigneeName}>
              <Text
                variant="label"
                tone={note.outcome === 'skipped' ? 'bad' : 'warning'}
              >{`${t(`schedule.generate.outcomes.${note.outcome}`)} · ${t(`schedule.reasons.${note.reason}`)}`}</Text>
            </Row>
          ))}
        </RowGroup>
      )}
    </Sheet>
  );
}
