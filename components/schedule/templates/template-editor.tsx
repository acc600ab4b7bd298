import { slotObstacles } from '@bellwether/contract/schedule/rules';
import type { Slot, Team, Template } from '@bellwether/contract/schedule/schemas';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '@/components/ui/icon-button';
import { Section } from '@/components/ui/screen';
import { Text } from '@/components/ui/text';
import { useScheduleWords } from '@/hooks/use-schedule-words';
import { useSheet } from '@/hooks/use-sheet';
import type { TimeBlockProps } from '../time-block';
import { WeekdayGrid, type GridChoice } from '../weekday-grid';
import { SlotSheet } from './slot-sheet';
import { TemplateSheet } from './template-sheet';

interface Props {
  template: Template;
  team: Team;
  firstWeekday: number;
}

export function TemplateEditor(props: Props): ReactElement {
  const { t } = useTranslation();
  const words = useScheduleWords();
  const naming = useSheet();
  const [chosen, setChosen] = useState<GridChoice<Slot>>();
  const { template, team, firstWeekday } = props;

  function describe(slot: Slot): TimeBlockProps {
    const title = words.shortTimes(slot.start, slot.end);
    const job = words.job(slot.role);
    if (!slot.assigneeId) return { title, lines: [t('schedule.shift.unassigned'), job], look: 'open' };
    const person = team.people.find(({ id }) => id === slot.assigneeId);
    const obstacle = person ? slotObstacles(person, slot, template.slots)[0] : 'not_staff';
    return {
      title,
      lines: person ? [person.name, job] : [job],
      look: 'plain',
      status: obstacle && { label: t(`schedule.reasons.${obstacle}`), tone: 'warning' },
    };
  }

  return (
    <Section
      title={template.name}
      action={<IconButton icon="create-outline" label={t('schedule.templates.edit')} onPress={naming.open} />}
    >
      {template.slots.length === 0 && <Text tone="muted">{t('schedule.templates.no_slots')}</Text>}
      <WeekdayGrid
        firstWeekday={firstWeekday}
        entries={template.slots}
        describe={describe}
        addLabel={(weekday) => t('schedule.templates.add_slot_on', { weekday })}
        onChoose={setChosen}
      />
      {chosen && <SlotSheet {...props} chosen={chosen} onClose={() => setChosen(undefined)} />}
      {naming.isOpen && (
        <TemplateSheet locationId={template.locationId} template={template} onClose={naming.close} />
      )}
    </Section>
  );
}
