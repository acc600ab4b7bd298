import type { Person } from '@bellwether/contract/people/schemas';
import type { Card } from '@bellwether/contract/tasks/schemas';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Avatar } from '@/components/ui/avatar';
import { Badge } from '@/components/ui/badge';
import { Inline } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';
import { color, corner, ink, shadow, space } from '@/src/theme';
import { ChecklistMark, DueMark } from '../task-marks';

/** What a board knows that its cards need. */
export interface CardContext {
  assignees: Person[];
  today: string;
}

export function CardFace({
  card,
  assignees,
  today,
  isLifted,
}: CardContext & { card: Card; isLifted?: boolean }): ReactElement {
  const { t } = useTranslation();
  const assignee = assignees.find(({ id }) => id === card.assigneeId);
  return (
    <View style={[styles.card, isLifted && styles.lifted]}>
      <Text variant="row" numberOfLines={2} style={styles.title}>
        {card.title}
      </Text>
      <Inline style={styles.marks}>
        <Inline grow>
          {card.state === 'done' && <Badge tone="good" label={t('tasks.states.done')} />}
          <DueMark task={card} today={today} />
          <ChecklistMark checklist={card.checklist} />
        </Inline>
        {assignee && (
          <View role="img" aria-label={assignee.name} style={styles.ring}>
            <Avatar name={assignee.name} photoUrl={assignee.photoUrl} size={28} />
          </View>
        )}
      </Inline>
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    flex: 1,
    overflow: 'hidden',
    justifyContent: 'space-between',
    paddingHorizontal: space.snug,
    paddingTop: 10,
    paddingBottom: space.tight,
    borderRadius: corner.card,
    borderWidth: 1,
    borderColor: color.line,
    backgroundColor: color.raised,
  },
  lifted: { borderColor: ink.accent, boxShadow: shadow.lifted },
  title: { lineHeight: 20 },
  marks: { minHeight: 30 },
  ring: { borderRadius: corner.round, borderWidth: 1, borderColor: color.accentLine },
});
