import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { IconName } from '@/src/navigation';
import { space } from '@/src/theme';
import { Button } from './button';
import type { Option } from './chips';
import { EmptyState } from './empty-state';
import { Icon } from './icon';
import { Row } from './row';
import { SearchBox } from './search-box';
import { Sheet } from './sheet';

const SEARCH_FROM = 9;
const PAGE_SIZE = 40;

interface Props<Value> {
  options: Option<Value>[];
  value?: Value | null;
  onChoose: (value: Value) => void;
  /** For options that lead somewhere, which then look like a menu's rows. */
  linkIcon?: IconName;
}

const folded = (text: string): string =>
  text
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase();

/** Options as rows, with search once there are many. */
export function OptionList<Value extends string | number>({
  options,
  value,
  onChoose,
  linkIcon,
}: Props<Value>): ReactElement {
  const { t } = useTranslation();
  const [search, setSearch] = useState<string>();
  const [shown, setShown] = useState(PAGE_SIZE);
  // The chosen one comes first where it would be past the first page.
  const farChoice = options.slice(PAGE_SIZE).filter((option) => option.value === value);
  const found = search
    ? options.filter(({ label, detail = '' }) => folded(`${label} ${detail}`).includes(folded(search)))
    : [...new Set([...farChoice, ...options])];
  return (
    <>
      {options.length >= SEARCH_FROM && (
        <View style={styles.search}>
          <SearchBox label={t('common.search')} onSearch={setSearch} />
        </View>
      )}
      {found.slice(0, shown).map((option) => (
        <Row
          key={option.value}
          title={option.label}
          detail={option.detail}
          icon={linkIcon}
          hasChevron={linkIcon !== undefined}
          isSelected={option.value === value}
          trailing={option.value === value && <Icon name="checkmark" />}
          onPress={() => onChoose(option.value)}
        />
      ))}
      {found.length > shown && (
        <Button kind="quiet" label={t('common.show_more')} onPress={() => setShown(shown + PAGE_SIZE)} />
      )}
      {found.length === 0 && <EmptyState icon="search" title={t('common.no_matches')} />}
    </>
  );
}

/** The same in a sheet, which one tap closes. */
export function OptionSheet<Value extends string | number>({
  title,
  onClose,
  onChoose,
  ...list
}: Props<Value> & { title: string; onClose: () => void }): ReactElement {
  function handleChoose(value: Value): void {
    onClose();
    onChoose(value);
  }
  return (
    <Sheet isFlush title={title} onClose={onClose}>
      <OptionList {...list} onChoose={handleChoose} />
    </Sheet>
  );
}

const styles = StyleSheet.create({ search: { paddingHorizontal: space.base, paddingVertical: space.tight } });
