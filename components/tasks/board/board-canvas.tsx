import { moveTask } from '@bellwether/contract/tasks/routes';
import type { BoardWithCards } from '@bellwether/contract/tasks/schemas';
import { selectionAsync } from 'expo-haptics';
import { useDeferredValue, useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { Platform, ScrollView, StyleSheet, useWindowDimensions } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, type SharedValue } from 'react-native-reanimated';
import { useStore } from 'zustand';
import { useFontScale } from '@/hooks/use-font-scale';
import { useEagerWrite } from '@/hooks/use-eager-write';
import { useIsOnScreen } from '@/hooks/use-is-on-screen';
import { CardFace } from './card-face';
import { ColumnView } from './column-view';
import { createDrag, SIDEWAYS, type Point } from './drag';
import { holdPageStill } from './drag-gesture';
import {
  BOARD_MARGIN,
  CARD_GAP,
  CARD_WIDTH,
  cardPitch,
  COLUMN_GAP,
  COLUMN_WIDTH,
  withMove,
  type BoardColumn,
} from './geometry';

function InTheAir({
  corner,
  height,
  children,
}: {
  corner: SharedValue<Point>;
  height: number;
  children: ReactNode;
}): ReactElement {
  useEffect(() => void selectionAsync(), []);
  const place = useAnimatedStyle(() => ({
    transform: [{ translateX: corner.get().x }, { translateY: corner.get().y }, { rotate: '2deg' }],
  }));
  return (
    <Animated.View aria-hidden style={[styles.inTheAir, { height }, place]}>
      {children}
    </Animated.View>
  );
}

interface Props {
  board: BoardWithCards;
  selectedId: string | undefined;
  onOpenCard: (id: string) => void;
  onAddCard: (column: BoardColumn) => void;
  onEditColumn?: (column: BoardColumn) => void;
  /** Stands after the last column. */
  children?: ReactNode;
}

/** A board's columns side by side, with cards that can be dragged among them. */
export function BoardCanvas({
  board,
  selectedId,
  onOpenCard,
  onAddCard,
  onEditColumn,
  children,
}: Props): ReactElement {
  const { assignees, today, isArchived } = board;
  const isOnScreen = useIsOnScreen();
  const window = useWindowDimensions();
  const pitch = cardPitch(useFontScale());
  const [{ width, height }, setFrame] = useState({ width: 0, height: 0 });
  const { run: onMove, pending } = useEagerWrite(moveTask);
  const columns = pending.reduce(withMove, board.columns);
  // The columns in view are drawn first.
  const drawnColumns = useDeferredValue(Infinity, Math.ceil(window.width / COLUMN_WIDTH));

  const corner = useSharedValue({ x: 0, y: 0 });
  const [drag] = useState(() => createDrag(corner));
  const lifted = useStore(drag.store, ({ card }) => card);
  const heldColumns = useStore(drag.store, (state) => state.heldColumns);
  useEffect(() => drag.setScene({ columns, width, height, pitch, onMove }));
  useEffect(() => (isOnScreen ? holdPageStill(drag) : drag.cancel()), [drag, isOnScreen]);
  useEffect(() => drag.cancel, [drag]);

  function handleOpen(id: string): void {
    if (!drag.isBusy()) onOpenCard(id);
  }

  return (
    <GestureHandlerRootView onLayout={({ nativeEvent }) => setFrame(nativeEvent.layout)} style={styles.frame}>
      <ScrollView
        horizontal
        ref={(view) => drag.setScroller(SIDEWAYS, view)}
        scrollEventThrottle={1}
        onScroll={({ nativeEvent }) => drag.noteScroll(SIDEWAYS, nativeEvent.contentOffset.x)}
        contentContainerStyle={styles.columns}
      >
        {(heldColumns ?? columns).slice(0, drawnColumns).map((column) => (
          <ColumnView
            key={column.id}
            column={column}
            drag={drag}
            pitch={pitch}
            cardsInView={Math.floor(window.height / pitch)}
            assignees={assignees}
            today={today}
            isArchived={isArchived}
            selectedId={selectedId}
            onOpen={handleOpen}
            onAddCard={onAddCard}
            onEdit={onEditColumn}
          />
        ))}
        {children}
      </ScrollView>
      {lifted && (
        <InTheAir corner={corner} height={pitch - CARD_GAP}>
          <CardFace isLifted card={lifted} assignees={assignees} today={today} />
        </InTheAir>
      )}
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, overflow: 'hidden', marginBottom: BOARD_MARGIN / 2 },
  columns: { alignItems: 'flex-start', gap: COLUMN_GAP, paddingHorizontal: BOARD_MARGIN },
  inTheAir: {
    position: 'absolute',
    width: CARD_WIDTH,
    pointerEvents: 'none',
    // On a layer of its own, it moves without the board being painted again.
    ...Platform.select<object>({ web: { willChange: 'transform' } }),
  },
});
