import { updateChecklistItem } from '@bellwether/contract/tasks/routes';
import type { ChecklistItem, Task } from '@bellwether/contract/tasks/schemas';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Icon } from '@/components/ui/icon';
import { Inline } from '@/components/ui/stack';
import { Tappable } from '@/components/ui/tappable';
import { Text } from '@/components/ui/text';
import { useEagerWrite } from '@/hooks/use-eager-write';
import { color, space } from '@/src/theme';

interface Props {
  task: Task;
  /** A button at the end of each item's line. */
  renderAction?: (item: ChecklistItem) => ReactNode;
}

/** A task's items as rows for a `RowGroup`, each ticked in one tap. */
export function Checklist({ task, renderAction }: Props): ReactElement[] {
  const { run, pending } = useEagerWrite(updateChecklistItem);
  return task.checklist.map((item) => {
    const done = pending.filter(({ itemId }) => itemId === item.id).at(-1)?.done ?? item.done;
    return (
      <Inline key={item.id} style={styles.row}>
        <Tappable
          role="checkbox"
          aria-label={item.text}
          aria-checked={done}
          disabled={task.isArchived}
          onPress={() => run({ id: task.id, itemId: item.id, done: !done })}
          style={styles.item}
        >
          <Icon name={done ? 'checkbox' : 'square-outline'} tone={done ? 'good' : 'muted'} size={22} />
          <Text tone={done ? 'muted' : 'plain'} style={[styles.text, done && styles.struck]}>
            {item.text}
          </Text>
        </Tappable>
        {renderAction?.(item)}
      </Inline>
    );
  });
}

const styles = StyleSheet.create({
  row: { paddingEnd: space.hair, borderBottomWidth: 1, borderBottomColor: color.line },
  item: {
    flex: 1,
    paddingStart: space.base,
    paddingVertical: space.snug,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.snug,
  },
  text: { flex: 1 },
  struck: { textDecorationLine: 'line-through' },
});
