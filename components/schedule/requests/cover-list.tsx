import { assignCover, listCovers } from '@bellwether/contract/schedule/request-routes';
import type { Candidate } from '@bellwether/contract/schedule/schemas';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/ui/banner';
import { Button } from '@/components/ui/button';
import { Loaded } from '@/components/ui/loaded';
import { Row, RowGroup } from '@/components/ui/row';
import { Text } from '@/components/ui/text';
import { WriteButton } from '@/components/ui/write-button';
import { useRead } from '@/hooks/use-read';
import { useScheduleWords } from '@/hooks/use-schedule-words';

const FIRST_FEW = 4;

/** Who is free to cover, fewest hours first, each to be assigned in a tap. */
export function CoverList({ requestId, onDone }: { requestId: string; onDone?: () => void }): ReactElement {
  const { t } = useTranslation();
  const words = useScheduleWords();
  const covers = useRead(listCovers, { id: requestId });
  const [shown, setShown] = useState(FIRST_FEW);

  function renderCover({ id, name, hours }: Candidate): ReactElement {
    return (
      <Row
        key={id}
        title={name}
        detail={t('schedule.hours.that_week', { hours: words.hours(hours) })}
        actions={
          <WriteButton
            kind="secondary"
            label={t('schedule.coverage.assign')}
            aria-label={t('schedule.coverage.assign_person', { name })}
            route={assignCover}
            input={{ id: requestId, coverId: id }}
            confirmation={t('schedule.coverage.covered_by', { name })}
            onDone={onDone}
          />
        }
      />
    );
  }

  return (
    <Loaded query={covers}>
      {({ items }) =>
        items.length === 0 ? (
          <Banner
            tone="warning"
            icon="warning"
            message={t('schedule.coverage.nobody_free')}
            detail={t('schedule.coverage.nobody_free_detail')}
          />
        ) : (
          <>
            <Text variant="label">{t('schedule.coverage.free')}</Text>
            <RowGroup>{items.slice(0, shown).map(renderCover)}</RowGroup>
            {items.length > shown && (
              <Button kind="quiet" label={t('common.show_more')} onPress={() => setShown(Infinity)} />
            )}
          </>
        )
      }
    </Loaded>
  );
}
