import { shiftDay } from '@bellwether/contract/days';
import { listBoards } from '@bellwether/contract/tasks/board-routes';
import { mayWorkTasks } from '@bellwether/contract/tasks/rules';
import type { Board } from '@bellwether/contract/tasks/schemas';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { PersonField } from '@/components/people/people-picker';
import { Chip } from '@/components/ui/chips';
import { ChoiceField } from '@/components/ui/fields/choice-field';
import { OptionalDayField } from '@/components/ui/fields/optional-day-field';
import { SelectField } from '@/components/ui/fields/select-field';
import { Inline, Stack } from '@/components/ui/stack';
import { useMe } from '@/hooks/use-me';
import { usePages } from '@/hooks/use-read';
import type { FieldBinding } from '@/hooks/use-schema-form';

/** A field of a task at this location, or at none. */
interface Props extends FieldBinding<string | null | undefined> {
  locationId: string | null | undefined;
}

export function AssigneeField({ locationId, ...field }: Props & { initialName?: string }): ReactElement {
  const { t } = useTranslation();
  return (
    <PersonField
      label={t('tasks.assignee')}
      placeholder={t('tasks.unassigned')}
      among={{ locationId: locationId ?? undefined, permission: 'tasks.work' }}
      {...field}
    />
  );
}

const SHORTCUTS = [
  ['today', 0],
  ['tomorrow', 1],
  ['next_week', 7],
] as const;

export function DueDateField({ locationId, ...field }: Props): ReactElement {
  const { t } = useTranslation();
  const { locations } = useMe();
  const today = (locations.find(({ id }) => id === locationId) ?? locations[0])?.today;
  return (
    <Stack gap="hair">
      <OptionalDayField label={t('tasks.due_date')} {...field} />
      {today && (
        <Inline wrap>
          {SHORTCUTS.map(([name, days]) => (
            <Chip
              key={name}
              label={t(`tasks.due_shortcuts.${name}`)}
              isActive={field.value === shiftDay(today, days)}
              onPress={() => field.onChange(shiftDay(today, days))}
            />
          ))}
        </Inline>
      )}
    </Stack>
  );
}

/** The boards with a column to put a card in: this location's, and the whole company's. */
export function useBoardsFor(locationId: string | null): Board[] | undefined {
  const me = useMe();
  // Any location's list holds the company's boards.
  const listedAt = locationId ?? me.locations.find(({ id }) => mayWorkTasks(me, id))?.id;
  return usePages(listBoards, { locationId: listedAt, limit: 200 }).data?.filter(
    (board) => board.columns.length > 0 && (!board.locationId || board.locationId === locationId),
  );
}

interface ColumnFieldsProps extends FieldBinding<string | null | undefined, string> {
  boards: Board[];
  onClear?: () => void;
}

/** A board, then one of its columns. */
export function ColumnFields({ boards, value, onChange, onClear, error }: ColumnFieldsProps): ReactElement {
  const { t } = useTranslation();
  const board = boards.find(({ columns }) => columns.some(({ id }) => id === value));
  const firstColumnOf = ({ columns }: Board): string => columns[0]?.id ?? '';
  return (
    <>
      <SelectField
        label={t('tasks.boards.one')}
        placeholder={t('tasks.boards.no_board')}
        options={boards.map((each) => ({
          value: firstColumnOf(each),
          label: each.name,
          detail: each.locationId ? undefined : t('tasks.boards.company_detail'),
        }))}
        value={board && firstColumnOf(board)}
        error={error}
        onChange={onChange}
        onClear={board && onClear}
      />
      {board && (
        <ChoiceField
          label={t('tasks.columns.one')}
          options={board.columns.map(({ id, name }) => ({ value: id, label: name }))}
          value={value}
          onChange={onChange}
        />
      )}
    </>
  );
}
