import { listColleagues } from '@bellwether/contract/people/routes';
import type { Person } from '@bellwether/contract/people/schemas';
import type { Permission } from '@bellwether/contract/permissions';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Avatar } from '@/components/ui/avatar';
import { EmptyState } from '@/components/ui/empty-state';
import { Field, PickerButton, type FieldProps } from '@/components/ui/fields/field';
import { Icon } from '@/components/ui/icon';
import { Loaded } from '@/components/ui/loaded';
import { ShowMore } from '@/components/ui/paged-list';
import { Row, RowGroup } from '@/components/ui/row';
import { SearchBox } from '@/components/ui/search-box';
import { Sheet } from '@/components/ui/sheet';
import { usePages } from '@/hooks/use-read';
import type { FieldBinding } from '@/hooks/use-schema-form';
import { useSheet } from '@/hooks/use-sheet';

/** Who is offered: by default, admins and everyone who shares a location with the user. */
interface Among {
  locationId?: string;
  permission?: Permission;
  /** For admins, adds those who have left. */
  withFormer?: boolean;
}

interface PickerProps {
  among: Among;
  selectedIds: string[];
  hiddenIds?: string[];
  onPick: (person: Person) => void;
}

/** A searchable list of colleagues, for a sheet. */
export function PeoplePicker({ among, selectedIds, hiddenIds = [], onPick }: PickerProps): ReactElement {
  const { t } = useTranslation();
  const [search, setSearch] = useState<string>();
  const colleagues = usePages(listColleagues, { ...among, search });
  const offered = colleagues.data?.filter(({ id }) => !hiddenIds.includes(id)) ?? [];
  return (
    <>
      <SearchBox label={t('common.search_people')} onSearch={setSearch} />
      <Loaded query={colleagues}>
        {() =>
          offered.length === 0 ? (
            <EmptyState icon="people-outline" title={t('common.no_matches')} />
          ) : (
            <RowGroup>
              {offered.map((person) => (
                <Row
                  key={person.id}
                  title={person.name}
                  leading={<Avatar name={person.name} photoUrl={person.photoUrl} size={32} />}
                  isSelected={selectedIds.includes(person.id)}
                  trailing={selectedIds.includes(person.id) && <Icon name="checkmark" />}
                  onPress={() => onPick(person)}
                />
              ))}
            </RowGroup>
          )
        }
      </Loaded>
      <ShowMore pages={colleagues} />
    </>
  );
}

interface PersonFieldProps extends FieldProps, FieldBinding<string | null | undefined, string | null> {
  among: Among;
  /** The name of whoever is chosen when the form opens. */
  initialName?: string | null;
  placeholder?: string;
}

/** One colleague's id, or nobody. */
export function PersonField({
  among,
  initialName,
  placeholder,
  value,
  onChange,
  ...field
}: PersonFieldProps): ReactElement {
  const [name, setName] = useState(initialName);
  const sheet = useSheet();

  function handlePick(person: Person): void {
    setName(person.name);
    onChange(person.id);
    sheet.close();
  }

  return (
    <Field {...field} onClear={Boolean(value) && (() => onChange(null))}>
      <PickerButton label={field.label} text={value && name} placeholder={placeholder} onPress={sheet.open} />
      {sheet.isOpen && (
        <Sheet title={field.label} onClose={sheet.close}>
          <PeoplePicker among={among} selectedIds={value ? [value] : []} onPick={handlePick} />
        </Sheet>
      )}
    </Field>
  );
}
