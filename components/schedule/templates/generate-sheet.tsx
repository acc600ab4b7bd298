import { shiftDay } from '@bellwether/contract/days';
import { generateWeek, listTemplates } from '@bellwether/contract/schedule/routes';
import type { Generated } from '@bellwether/contract/schedule/schemas';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { ChoiceField } from '@/components/ui/fields/choice-field';
import { Field } from '@/components/ui/fields/field';
import { Loaded } from '@/components/ui/loaded';
import { ShowMore } from '@/components/ui/paged-list';
import { PeriodPicker } from '@/components/ui/period-picker';
import { Sheet } from '@/components/ui/sheet';
import { useNavigation } from '@/hooks/use-navigation';
import { usePages } from '@/hooks/use-read';
import { useScheduleWords } from '@/hooks/use-schedule-words';
import { useWrite } from '@/hooks/use-write';
import { GeneratedSheet } from './generated-sheet';

interface Props {
  locationId: string;
  weekStart: string;
  templateId?: string;
  onClose: () => void;
}

export function GenerateSheet({ locationId, onClose, ...initial }: Props): ReactElement {
  const { t } = useTranslation();
  const words = useScheduleWords();
  const navigation = useNavigation<'Schedule'>();
  const templates = usePages(listTemplates, { locationId });
  const generate = useWrite(generateWeek);
  const [weekStart, setWeekStart] = useState(initial.weekStart);
  const [chosenId, setChosenId] = useState(initial.templateId);
  const [generated, setGenerated] = useState<Generated>();
  const id = chosenId ?? templates.data?.[0]?.id;
  if (generated)
    return <GeneratedSheet week={{ locationId, weekStart }} generated={generated} onClose={onClose} />;

  return (
    <Sheet
      title={t('schedule.generate.title')}
      subtitle={t('schedule.generate.explanation')}
      onClose={onClose}
      footer={
        id && (
          <Button
            label={t('schedule.generate.submit')}
            isBusy={generate.isPending}
            onPress={() => generate.run({ id, weekStart }, setGenerated)}
          />
        )
      }
    >
      <Loaded query={templates}>
        {(items) =>
          items.length === 0 ? (
            <EmptyState
              icon="grid-outline"
              title={t('schedule.templates.none')}
              message={t('schedule.templates.none_message')}
              action={{
                label: t('schedule.generate.go_to_templates'),
                onPress: () => navigation.setParams({ section: 'templates' }),
              }}
            />
          ) : (
            <>
              <Field label={t('schedule.sections.week')}>
                <PeriodPicker
                  unit="week"
                  label={words.days(weekStart, shiftDay(weekStart, 6))}
                  onStep={(direction) => setWeekStart(shiftDay(weekStart, 7 * direction))}
                />
              </Field>
              <ChoiceField
                label={t('schedule.templates.one')}
                options={items.map((template) => ({ value: template.id, label: template.name }))}
                value={id}
                onChange={setChosenId}
              />
              <ShowMore pages={templates} />
            </>
          )
        }
      </Loaded>
    </Sheet>
  );
}
