import { listTasks } from '@bellwether/contract/tasks/routes';
import { urgencyOf } from '@bellwether/contract/tasks/rules';
import type { Task } from '@bellwether/contract/tasks/schemas';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { EmptyStateProps } from '@/components/ui/empty-state';
import { PagedList } from '@/components/ui/paged-list';
import { Text } from '@/components/ui/text';
import { useCan, useCurrentLocation, useMe } from '@/hooks/use-me';
import { useSelection } from '@/hooks/use-navigation';
import { usePages, type Pages } from '@/hooks/use-read';
import { useSheet } from '@/hooks/use-sheet';
import { space } from '@/src/theme';
import { TaskRow } from './task-row';
import { NewTaskSheet } from './task-sheets';
import { TasksFrame } from './tasks-frame';

const GROUPS = ['overdue', 'today', 'later'] as const;

const groupOf = ({ dueDate, today }: Task): (typeof GROUPS)[number] => urgencyOf(dueDate, today);

export function TaskList({ section }: { section: 'mine' | 'given' | 'all' }): ReactElement {
  const { t } = useTranslation();
  const me = useMe();
  const locationId = useCurrentLocation()?.id;
  const worksHere = useCan('tasks.work');
  const { selectedId, select } = useSelection('Task');
  const [search, setSearch] = useState<string>();
  const [done, setDone] = useState(false);
  const sheet = useSheet();
  const pages = usePages(listTasks, {
    ...(section === 'all' ? { locationId } : { whose: section }),
    done,
    search,
  });
  // Across time zones, one date can be today at one location and past at another.
  const groups = done
    ? []
    : GROUPS.map((group) => pages.data?.filter((task) => groupOf(task) === group) ?? []);
  const add = { label: t('tasks.add'), onPress: sheet.open };

  function whyEmpty(): EmptyStateProps {
    if (search) return { icon: 'search', title: t('common.no_matches') };
    if (done)
      return { icon: 'checkmark-done', title: t('tasks.none_done'), message: t('tasks.none_done_message') };
    return {
      icon: 'checkmark-done',
      title: t(`tasks.empty.${section}`),
      message: t(`tasks.empty_message.${section}`),
      action: add,
    };
  }

  return (
    <TasksFrame
      section={section}
      add={add}
      onSearch={setSearch}
      past={{ label: t('tasks.finished'), isShown: done, onChange: setDone }}
    >
      <PagedList
        key={String(done)}
        pages={done || !pages.data ? pages : ({ ...pages, data: groups.flat() } as Pages<Task>)}
        empty={whyEmpty()}
        renderItem={(task) => (
          <>
            {groups.some(([first]) => first === task) && (
              <Text role="heading" aria-level={2} variant="card" style={styles.group}>
                {t(`tasks.groups.${groupOf(task)}`)}
              </Text>
            )}
            <TaskRow task={task} isSelected={task.id === selectedId} onPress={() => select(task.id)} />
          </>
        )}
      />
      {sheet.isOpen && (
        <NewTaskSheet
          locationId={(worksHere && locationId) || null}
          assignee={section === 'mine' ? me : undefined}
          onClose={sheet.close}
        />
      )}
    </TasksFrame>
  );
}

const styles = StyleSheet.create({
  group: { paddingHorizontal: space.base, paddingTop: space.base, paddingBottom: space.hair },
});
