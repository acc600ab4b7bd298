import type { Task } from '@bellwether/contract/tasks/schemas';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Avatar } from '@/components/ui/avatar';
import { Badge } from '@/components/ui/badge';
import { Icon } from '@/components/ui/icon';
import { Inline, Stack } from '@/components/ui/stack';
import { SwipeRow } from '@/components/ui/swipe-row';
import { Tappable } from '@/components/ui/tappable';
import { Text } from '@/components/ui/text';
import { useFormat } from '@/hooks/use-format';
import { useMe } from '@/hooks/use-me';
import { useNavigation } from '@/hooks/use-navigation';
import { useOtherLocationName } from '@/hooks/use-other-location-name';
import { useTaskState } from '@/hooks/use-task-state';
import { color, size, space } from '@/src/theme';
import { showConfirmation } from '@/src/utils/toast';
import { ChecklistMark, DueMark } from './task-marks';

interface Props {
  task: Task;
  isSelected?: boolean;
  /** By default it opens the task's own screen. */
  onPress?: () => void;
}

/** A task in a list or a `RowGroup`. Its circle ticks it off, and the rest opens it. */
export function TaskRow({ task, isSelected, onPress }: Props): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const me = useMe();
  const navigation = useNavigation();
  const [state, setState] = useTaskState(task);
  const { id, title, assignee, completedOn, today } = task;
  const isDone = state === 'done';
  const isMine = assignee?.id === me.id;
  const context = [
    completedOn && t('tasks.done_on', { day: format.nearDay(completedOn, today) }),
    !isMine && (assignee?.name ?? t('tasks.unassigned')),
    task.boardName,
    useOtherLocationName(task.locationId),
  ].filter(Boolean);

  function handleTick(): void {
    if (isDone) return setState('todo');
    const undo = { label: t('common.undo'), onPress: () => setState(state) };
    setState('done', () => showConfirmation(t('tasks.ticked_off', { title }), undo));
  }

  return (
    <SwipeRow
      id={id}
      action={{
        label: t(isDone ? 'tasks.reopen' : 'tasks.mark_done'),
        icon: isDone ? 'arrow-undo' : 'checkmark',
        onPress: handleTick,
      }}
    >
      <View style={[styles.row, isSelected && styles.selected]}>
        <Tappable
          key={id}
          role="checkbox"
          aria-label={title}
          aria-checked={isDone}
          onPress={handleTick}
          style={styles.tick}
        >
          <Icon
            name={isDone ? 'checkmark-circle' : 'ellipse-outline'}
            tone={isDone ? 'good' : 'muted'}
            size={26}
          />
        </Tappable>
        <Tappable onPress={onPress ?? (() => navigation.navigate('Task', { id }))} style={styles.content}>
          <Stack grow gap="hair">
            <Text variant="row" tone={isDone ? 'muted' : 'plain'} numberOfLines={2}>
              {title}
            </Text>
            <Inline wrap style={styles.marks}>
              <DueMark task={task} today={today} />
              {task.state === 'doing' && <Badge tone="accent" label={t('tasks.states.doing')} />}
              <ChecklistMark checklist={task.checklist} />
              {task.routineId && <Icon name="repeat" tone="muted" size={16} />}
              {context.length > 0 && (
                <Text variant="detail" numberOfLines={1}>
                  {context.join(' · ')}
                </Text>
              )}
            </Inline>
          </Stack>
          {assignee && !isMine && <Avatar name={assignee.name} photoUrl={assignee.photoUrl} size={32} />}
        </Tappable>
      </View>
    </SwipeRow>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', borderBottomWidth: 1, borderBottomColor: color.line },
  selected: { backgroundColor: color.accentFaint },
  tick: { width: size.touch + space.snug, alignItems: 'center', justifyContent: 'center' },
  content: {
    flex: 1,
    minHeight: 56,
    paddingEnd: space.base,
    paddingVertical: space.snug,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.snug,
  },
  marks: { rowGap: space.hair },
});
