import type { Trainee, TrainingModule } from '@bellwether/contract/education/schemas';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Icon } from '@/components/ui/icon';
import { Sheet } from '@/components/ui/sheet';
import { Table } from '@/components/ui/table';
import { Tappable } from '@/components/ui/tappable';
import { Text } from '@/components/ui/text';
import { StandingList } from './standing-list';
import { StandingSheet } from './standing-sheet';
import { STATUSES } from './standing-words';
import type { Training } from './use-training';

const COLUMN_WIDTH = 92;

/** People by modules. A cell opens that standing, and a name all of that person's. */
export function TrainingTable({
  training: { people, modules, standingOf },
}: {
  training: Training;
}): ReactElement {
  const { t } = useTranslation();
  const [opened, setOpened] = useState<{ personId?: string; moduleId?: string }>({});
  const openPerson = people.find(({ id }) => id === opened.personId);
  const openModule = modules.find(({ id }) => id === opened.moduleId);
  const close = (): void => setOpened({});

  function renderCell(person: Trainee, module: TrainingModule): ReactElement {
    const { status } = standingOf(person, module);
    const { icon, tone } = STATUSES[status];
    const word = t(`education.statuses.${status}`);
    return (
      <Tappable
        aria-label={`${person.name}, ${module.title}: ${word}`}
        onPress={() => setOpened({ personId: person.id, moduleId: module.id })}
        style={styles.cell}
      >
        <Icon name={icon} tone={tone} size={18} />
        <Text variant="detail" tone={status === 'done' ? 'muted' : tone} numberOfLines={1}>
          {word}
        </Text>
      </Tappable>
    );
  }

  return (
    <>
      <Table<Trainee>
        isMatrix
        nameTitle={t('education.person')}
        rows={people}
        columns={modules.map((module) => ({
          title: module.title,
          width: COLUMN_WIDTH,
          sortBy: (person) => STATUSES[standingOf(person, module).status].urgency,
          render: (person) => renderCell(person, module),
        }))}
        onOpen={({ id }) => setOpened({ personId: id })}
      />
      {openPerson && openModule && (
        <StandingSheet standing={standingOf(openPerson, openModule)} onClose={close} />
      )}
      {openPerson && !openModule && (
        <Sheet title={openPerson.name} onClose={close}>
          <StandingList
            sharing="person"
            standings={modules.map((module) => standingOf(openPerson, module))}
          />
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  cell: { flex: 1, alignSelf: 'stretch', alignItems: 'center', justifyContent: 'center' },
});
