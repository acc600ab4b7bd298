import { shiftDay, weekStartOf } from '@bellwether/contract/days';
import type { Location } from '@bellwether/contract/locations/schemas';
import { getTeam, listTemplates } from '@bellwether/contract/schedule/routes';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/button';
import { ChipTabs } from '@/components/ui/chips';
import { EmptyState } from '@/components/ui/empty-state';
import { AddButton } from '@/components/ui/icon-button';
import { Loaded } from '@/components/ui/loaded';
import { ShowMore } from '@/components/ui/paged-list';
import { useCan } from '@/hooks/use-me';
import { usePages, useRead } from '@/hooks/use-read';
import { useSheet } from '@/hooks/use-sheet';
import { ScheduleFrame } from '../schedule-frame';
import { GenerateSheet } from './generate-sheet';
import { TemplateEditor } from './template-editor';
import { TemplateSheet } from './template-sheet';

export function TemplatesPane({ location }: { location: Location }): ReactElement {
  const { t } = useTranslation();
  const canEdit = useCan('schedule.edit');
  const templates = usePages(listTemplates, { locationId: location.id });
  const team = useRead(getTeam, { locationId: location.id });
  const [chosenId, setChosenId] = useState<string>();
  const naming = useSheet();
  const generate = useSheet();
  const template = templates.data?.find(({ id }) => id === chosenId) ?? templates.data?.[0];
  const add = { label: t('schedule.templates.add'), onPress: naming.open };

  return (
    <ScheduleFrame
      locationId={location.id}
      section="templates"
      subtitle={t('schedule.templates.explanation')}
      actions={canEdit && <AddButton {...add} />}
      mainAction={
        Boolean(template?.slots.length) && (
          <Button icon="flash" label={t('schedule.generate.title')} onPress={generate.open} />
        )
      }
    >
      <Loaded query={templates}>
        {(items) =>
          template ? (
            <>
              {items.length > 1 && (
                <ChipTabs
                  options={items.map(({ id, name }) => ({ value: id, label: name }))}
                  value={template.id}
                  onChange={setChosenId}
                />
              )}
              <ShowMore pages={templates} />
              <Loaded query={team}>
                {(loaded) => (
                  <TemplateEditor
                    key={template.id}
                    template={template}
                    team={loaded}
                    firstWeekday={location.firstWeekday}
                  />
                )}
              </Loaded>
            </>
          ) : (
            <EmptyState
              icon="grid-outline"
              title={t('schedule.templates.none')}
              message={t('schedule.templates.none_message')}
              action={add}
            />
          )
        }
      </Loaded>
      {naming.isOpen && (
        <TemplateSheet
          locationId={location.id}
          onSaved={({ id }) => setChosenId(id)}
          onClose={naming.close}
        />
      )}
      {generate.isOpen && (
        <GenerateSheet
          locationId={location.id}
          templateId={template?.id}
          weekStart={shiftDay(weekStartOf(location.today, location.firstWeekday), 7)}
          onClose={generate.close}
        />
      )}
    </ScheduleFrame>
  );
}
