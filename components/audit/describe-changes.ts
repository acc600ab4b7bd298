import type { AuditLog } from '@bellwether/contract/audit/schemas';
import { Permission } from '@bellwether/contract/permissions';
import { Day, Id, Instant, Time } from '@bellwether/contract/primitives';
import type { TFunction } from 'i18next';
import type { Format } from '@/src/utils/format';

/** An entry's changes in words. Fields that only the server cares about have no label, and are left to the CSV. */
export function describeChanges(
  { action, diff, names, subject }: AuditLog,
  t: TFunction,
  format: Format,
): string[] {
  const labels: Record<string, string> = t('audit.fields', { returnObjects: true });
  const words: Record<string, string | undefined> = {
    ...t('studio_requests.states', { returnObjects: true }),
    ...t('tasks.states', { returnObjects: true }),
    ...t('tasks.routines.frequencies', { returnObjects: true }),
    ...t('tasks.routines.takers', { returnObjects: true }),
    ...t('audit.values', { returnObjects: true }),
    ...t('common.roles', { returnObjects: true }),
    ...t('goals.metrics', { returnObjects: true }),
    ...t('members.billing_periods', { returnObjects: true }),
    ...t('members.methods', { returnObjects: true }),
    ...t('members.outcomes', { returnObjects: true }),
    ...t('notifications.categories', { returnObjects: true }),
    ...t('sources.kinds', { returnObjects: true }),
    ...t('sources.ways', { returnObjects: true }),
    ...t('files.owners', { returnObjects: true }),
  };

  function showText(text: string): string {
    if (Id.safeParse(text).success) return names[text] ?? '';
    if (Day.safeParse(text).success) return format.day(text, { dateStyle: 'medium' });
    if (Time.safeParse(text).success) return format.time(text);
    if (Instant.safeParse(text).success) return format.instant(text);
    const { data: permission } = Permission.safeParse(text);
    if (permission) return t(`permissions.${permission}`);
    return (Object.hasOwn(words, text) && words[text]) || text;
  }

  function show(value: unknown): string {
    if (typeof value === 'string') return showText(value);
    if (typeof value === 'number') return format.number(value);
    if (typeof value === 'boolean') return t(value ? 'audit.yes' : 'audit.no');
    if (!Array.isArray(value)) return '';
    return value.some((item) => typeof item === 'object')
      ? format.number(value.length)
      : value.map(show).join(', ');
  }

  function showChange(before: unknown, after: unknown): string {
    if (
      Array.isArray(before) &&
      Array.isArray(after) &&
      [...before, ...after].every((item) => typeof item === 'string')
    ) {
      const [added, removed] = [
        show(after.filter((item) => !before.includes(item))),
        show(before.filter((item) => !after.includes(item))),
      ];
      return [added && `+ ${added}`, removed && `− ${removed}`].filter(Boolean).join('; ');
    }
    const [was, is] = [show(before), show(after)];
    if (was === is || action.endsWith('.deleted')) return was;
    return was ? `${was} → ${is || t('audit.nothing')}` : is;
  }

  // In the order of the labels, since the database keeps none.
  return Object.entries(labels).flatMap(([key, label]) => {
    const change = diff[key.replace(/_(.)/g, (_match, letter: string) => letter.toUpperCase())];
    if (!change) return [];
    if ('hidden' in change) return t('audit.private', { label });
    const isJustTheSubject = change.before === null && change.after === subject;
    const shown = isJustTheSubject ? '' : showChange(change.before, change.after);
    return shown ? `${label}: ${shown}` : [];
  });
}
