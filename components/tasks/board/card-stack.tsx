import type { Card } from '@bellwether/contract/tasks/schemas';
import { memo, useDeferredValue, useMemo, useState, type ReactElement } from 'react';
import { ScrollView, StyleSheet, View, type NativeScrollEvent, type ViewStyle } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated from 'react-native-reanimated';
import { useStore } from 'zustand';
import { Tappable } from '@/components/ui/tappable';
import { color, corner, ink } from '@/src/theme';
import { CardFace, type CardContext } from './card-face';
import type { Drag } from './drag';
import { dragGesture } from './drag-gesture';
import { CARD_GAP, CARD_WIDTH, COLUMN_PADDING, type BoardColumn } from './geometry';

/** How many cards are drawn beyond each end of what shows. */
const SPARE_CARDS = 5;
const SLIDE = { transitionProperty: 'transform', transitionDuration: 140 } as const;

export interface CardStackProps extends CardContext {
  column: BoardColumn;
  drag: Drag;
  pitch: number;
  /** The most that can show at once. */
  cardsInView: number;
  isArchived: boolean;
  selectedId: string | undefined;
  onOpen: (id: string) => void;
}

const placeAt = (position: number, pitch: number): ViewStyle => ({
  height: pitch - CARD_GAP,
  transform: [{ translateY: position * pitch }],
});

interface PlacedCardProps extends CardContext, Pick<CardStackProps, 'pitch' | 'onOpen'> {
  card: Card;
  position: number;
  isSelected: boolean;
  isAway: boolean;
}

const PlacedCard = memo(function PlacedCard({
  position,
  pitch,
  isSelected,
  isAway,
  onOpen,
  card,
  assignees,
  today,
}: PlacedCardProps): ReactElement {
  return (
    <Animated.View
      role="listitem"
      style={[styles.place, placeAt(position, pitch), isAway ? styles.away : SLIDE]}
    >
      <Tappable onPress={() => onOpen(card.id)} style={styles.target}>
        <CardFace card={card} assignees={assignees} today={today} isLifted={isSelected} />
      </Tappable>
    </Animated.View>
  );
});

/**
 * A column's cards, of which only those near the view are drawn. A list library would recycle the
 * lifted card's view as it scrolls away, and a browser ends a touch whose view has gone.
 */
export function CardStack({
  column,
  drag,
  pitch,
  cardsInView,
  isArchived,
  selectedId,
  ...forCards
}: CardStackProps): ReactElement {
  const { id, name, tasks } = column;
  const [scrolledPast, setScrolledPast] = useState(0);
  const spare = useDeferredValue(SPARE_CARDS, 0);
  const lifted = useStore(drag.store, ({ card }) => (card?.columnId === id ? card : undefined));
  const gap = useStore(drag.store, ({ over }) => (over?.columnId === id ? over.position : undefined));
  const gesture = useMemo(() => dragGesture(drag, id), [drag, id]);

  const liftedIndex = lifted ? tasks.indexOf(lifted) : Infinity;
  const places = tasks.length - (lifted ? 1 : 0) + (gap === undefined ? 0 : 1);

  function renderCard(card: Card, index: number): ReactElement | never[] {
    const isNear = index >= scrolledPast - spare && index < scrolledPast + cardsInView + spare;
    if (!isNear && card !== lifted) return [];
    const amongOthers = index > liftedIndex ? index - 1 : index;
    const position = gap !== undefined && amongOthers >= gap ? amongOthers + 1 : amongOthers;
    return (
      <PlacedCard
        key={card.id}
        {...forCards}
        card={card}
        pitch={pitch}
        position={card === lifted ? (gap ?? 0) : position}
        isAway={card === lifted}
        isSelected={card.id === selectedId}
      />
    );
  }

  function handleScroll({ contentOffset }: NativeScrollEvent): void {
    drag.noteScroll(id, contentOffset.y);
    setScrolledPast(Math.floor(contentOffset.y / pitch));
  }

  const cards = (
    <View
      role="list"
      aria-label={name}
      collapsable={false}
      style={[styles.cards, { height: places * pitch }]}
    >
      {tasks.flatMap(renderCard)}
      {gap !== undefined && <View aria-hidden style={[styles.place, styles.gap, placeAt(gap, pitch)]} />}
    </View>
  );
  return (
    <ScrollView
      ref={(view) => drag.setScroller(id, view)}
      scrollEventThrottle={1}
      onScroll={({ nativeEvent }) => handleScroll(nativeEvent)}
      style={styles.scroller}
    >
      {isArchived ? (
        cards
      ) : (
        <GestureDetector gesture={gesture} touchAction="manipulation" enableContextMenu={false}>
          {cards}
        </GestureDetector>
      )}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scroller: { flexGrow: 0 },
  cards: { width: CARD_WIDTH, marginStart: COLUMN_PADDING },
  place: { position: 'absolute', width: CARD_WIDTH },
  target: { flex: 1, borderRadius: corner.card },
  away: { opacity: 0 },
  gap: {
    borderRadius: corner.card,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: ink.accent,
    backgroundColor: color.accentFaint,
  },
});
