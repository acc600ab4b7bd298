import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/ui/button';
import { IconButton } from '@/components/ui/icon-button';
import { Inline } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';
import { color, corner, space } from '@/src/theme';
import { CardStack, type CardStackProps } from './card-stack';
import { COLUMN_BAR, COLUMN_WIDTH, type BoardColumn } from './geometry';

interface Props extends CardStackProps {
  onAddCard: (column: BoardColumn) => void;
  onEdit?: (column: BoardColumn) => void;
}

export function ColumnView({ onAddCard, onEdit, ...stack }: Props): ReactElement {
  const { t } = useTranslation();
  const { column, isArchived } = stack;
  const { name, tasks } = column;
  return (
    <View style={styles.column}>
      <Inline style={styles.heading}>
        <Inline grow>
          <Text role="heading" aria-level={2} variant="card" numberOfLines={1} style={styles.name}>
            {name}
          </Text>
          <Text variant="detail">{tasks.length}</Text>
        </Inline>
        {onEdit && (
          <IconButton
            icon="ellipsis-horizontal"
            tone="muted"
            label={t('tasks.columns.edit', { name })}
            onPress={() => onEdit(column)}
          />
        )}
      </Inline>
      <CardStack {...stack} />
      {!isArchived && (
        <Button
          kind="quiet"
          icon="add"
          label={t('tasks.boards.add_card')}
          aria-label={t('tasks.boards.add_card_to', { name })}
          onPress={() => onAddCard(column)}
          style={styles.add}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  column: {
    width: COLUMN_WIDTH,
    maxHeight: '100%',
    borderRadius: corner.button,
    backgroundColor: color.card,
  },
  heading: { height: COLUMN_BAR, paddingStart: space.snug, paddingEnd: space.hair },
  name: { flexShrink: 1 },
  add: { justifyContent: 'flex-start', paddingHorizontal: space.snug },
});
