import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useFontScale } from '@/hooks/use-font-scale';
import { useIsWide } from '@/hooks/use-is-wide';
import { color, size, space } from '@/src/theme';
import { Button } from './button';
import { Card } from './card';
import { Icon } from './icon';
import { Tappable } from './tappable';
import { Text } from './text';

const PAGE_SIZE = 25;
const ROW_HEIGHT = 52;
const BY_NAME = -1;

type SortKey = string | number | null | undefined;

export interface Column<Line> {
  title: string;
  /** Its least width. Spare room is shared in proportion. */
  width: number;
  /** Stands first on a phone, where the rest have to be scrolled to. */
  isKey?: boolean;
  sortBy: (line: Line) => SortKey;
  render: (line: Line) => ReactNode;
  /** Opens the list behind one of its figures. */
  onOpen?: (line: Line) => void;
}

interface Props<Line> {
  nameTitle: string;
  columns: Column<Line>[];
  rows: Line[];
  /** Totals, which stay last. */
  footer?: Line[];
  onOpen: (line: Line) => void;
  /** For columns that users name: titles wrap to the column's width, over centred cells. */
  isMatrix?: boolean;
}

function compare(first: SortKey, second: SortKey): number {
  if (typeof first === 'string' || typeof second === 'string')
    return String(first ?? '').localeCompare(String(second ?? ''));
  return (first ?? Number.MIN_SAFE_INTEGER) - (second ?? Number.MIN_SAFE_INTEGER);
}

/** Sorts by any column. The names stay in view while a narrow screen scrolls the figures. */
export function Table<Line extends { id: string; name: string }>({
  nameTitle,
  columns: allColumns,
  rows,
  footer = [],
  onOpen,
  isMatrix,
}: Props<Line>): ReactElement {
  const { t } = useTranslation();
  const lineHeight = { height: ROW_HEIGHT * useFontScale() };
  const [sort, setSort] = useState({ column: BY_NAME, direction: 1 });
  const [shown, setShown] = useState(PAGE_SIZE);
  const isWide = useIsWide();
  const columns = isWide
    ? allColumns
    : [...allColumns.filter(({ isKey }) => isKey), ...allColumns.filter(({ isKey }) => !isKey)];
  const keyOf = columns[sort.column]?.sortBy ?? ((line: Line): SortKey => line.name);
  const lines = [...rows]
    .sort((first, second) => sort.direction * compare(keyOf(first), keyOf(second)))
    .slice(0, shown);

  function renderHeading(title: string, column: number): ReactElement {
    const isSorted = sort.column === column;
    // Names start from A, and figures from the largest.
    const direction = isSorted ? -sort.direction : column === BY_NAME ? 1 : -1;
    const alignment = column !== BY_NAME && (isMatrix ? styles.centred : styles.headingOfFigures);
    return (
      <Tappable
        aria-label={t('common.sort_by', { title })}
        onPress={() => setSort({ column, direction })}
        style={[styles.heading, alignment, isMatrix && { height: lineHeight.height + space.snug }]}
      >
        <Text
          variant="detail"
          tone={isSorted ? 'accent' : 'muted'}
          numberOfLines={isMatrix ? 3 : 1}
          style={isMatrix && styles.wrapped}
        >
          {title}
        </Text>
        {isSorted && <Icon name={sort.direction > 0 ? 'arrow-up' : 'arrow-down'} size={12} />}
      </Tappable>
    );
  }

  return (
    <>
      <Card style={styles.table}>
        <View style={styles.names}>
          {renderHeading(nameTitle, BY_NAME)}
          {lines.map((line) => (
            <Tappable key={line.id} onPress={() => onOpen(line)} style={[styles.cell, lineHeight]}>
              <Text variant="row" numberOfLines={2}>
                {line.name}
              </Text>
            </Tappable>
          ))}
          {footer.map((line) => (
            <View key={line.id} style={[styles.cell, lineHeight]}>
              <Text variant="row">{line.name}</Text>
            </View>
          ))}
        </View>
        <ScrollView horizontal contentContainerStyle={styles.figures}>
          {columns.map(({ title, width, render, onOpen: openFigure }, index) => (
            <View key={index} style={[{ flexGrow: width, minWidth: width }, isMatrix && { width }]}>
              {renderHeading(title, index)}
              {[...lines, ...footer].map((line) => {
                const content = render(line);
                const isTotal = footer.includes(line);
                const figure =
                  typeof content === 'string' ? (
                    <Text variant={isTotal ? 'row' : 'body'}>{content}</Text>
                  ) : (
                    content
                  );
                return (
                  <View
                    key={line.id}
                    role="group"
                    aria-label={`${line.name}, ${title}`}
                    style={[styles.cell, styles.figure, lineHeight]}
                  >
                    {openFigure && !isTotal ? (
                      <Tappable onPress={() => openFigure(line)} style={styles.opener}>
                        {figure}
                      </Tappable>
                    ) : (
                      figure
                    )}
                  </View>
                );
              })}
            </View>
          ))}
        </ScrollView>
      </Card>
      {!isWide && columns[0]?.isKey && <Text variant="detail">{t('common.more_columns')}</Text>}
      {rows.length > shown && (
        <Button kind="quiet" label={t('common.show_more')} onPress={() => setShown(shown * 2)} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  table: { flexDirection: 'row', gap: 0, paddingVertical: 0, paddingEnd: 0 },
  names: { width: '32%', maxWidth: 184 },
  figures: { flexGrow: 1, paddingEnd: space.base },
  heading: { height: size.touch, flexDirection: 'row', alignItems: 'center', gap: 2 },
  headingOfFigures: { justifyContent: 'flex-end' },
  centred: { justifyContent: 'center', paddingHorizontal: space.hair },
  wrapped: { flexShrink: 1, textAlign: 'center' },
  cell: { justifyContent: 'center', borderTopWidth: 1, borderTopColor: color.line },
  figure: { alignItems: 'flex-end' },
  opener: { flex: 1, alignSelf: 'stretch', alignItems: 'flex-end', justifyContent: 'center' },
});
