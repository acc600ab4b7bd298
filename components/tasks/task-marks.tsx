import { urgencyOf } from '@bellwether/contract/tasks/rules';
import type { Card } from '@bellwether/contract/tasks/schemas';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge } from '@/components/ui/badge';
import { Icon } from '@/components/ui/icon';
import { Inline } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';
import { useFormat } from '@/hooks/use-format';
import { capitalize } from '@/src/utils/format';

export function DueMark({ task: { dueDate, state }, today }: { task: Card; today: string }): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  if (!dueDate || state === 'done') return null;
  const day = format.nearDay(dueDate, today);
  switch (urgencyOf(dueDate, today)) {
    case 'overdue':
      return <Badge tone="bad" label={t('tasks.was_due', { day })} />;
    case 'today':
      return <Badge tone="warning" label={capitalize(day)} />;
    case 'later':
      return (
        <Inline gap="hair">
          <Icon name="calendar-clear-outline" tone="muted" size={14} />
          <Text variant="detail">{capitalize(day)}</Text>
        </Inline>
      );
  }
}

export function ChecklistMark({ checklist }: Pick<Card, 'checklist'>): ReactNode {
  if (checklist.length === 0) return null;
  const done = checklist.filter((item) => item.done).length;
  const tone = done === checklist.length ? 'good' : 'muted';
  return (
    <Inline gap="hair">
      <Icon name="checkbox-outline" tone={tone} size={15} />
      <Text variant="detail" tone={tone}>{`${done}/${checklist.length}`}</Text>
    </Inline>
  );
}
