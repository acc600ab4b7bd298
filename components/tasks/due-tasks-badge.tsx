import { listTasks } from '@bellwether/contract/tasks/routes';
import { urgencyOf } from '@bellwether/contract/tasks/rules';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge } from '@/components/ui/badge';
import { useCan } from '@/hooks/use-me';
import { usePages } from '@/hooks/use-read';

/** Counted from the first page of "My tasks", which is then ready to open. */
export function DueTasksBadge(): ReactNode {
  const { t } = useTranslation();
  const enabled = useCan('tasks.work');
  const { data = [], hasNextPage } = usePages(listTasks, { whose: 'mine', done: false }, { enabled });
  const count = data.filter(({ dueDate, today }) => urgencyOf(dueDate, today) !== 'later').length;
  const mayBeMore = hasNextPage && count === data.length;
  return (
    count > 0 && <Badge tone="warning" label={t(mayBeMore ? 'tasks.due_at_least' : 'tasks.due', { count })} />
  );
}
