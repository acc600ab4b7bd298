import type { Card } from '@bellwether/contract/tasks/schemas';
import type { ScrollView } from 'react-native';
import type { SharedValue } from 'react-native-reanimated';
import { createStore, type StoreApi } from 'zustand';
import {
  cardLeftIn,
  clamp,
  COLUMN_BAR,
  columnIndexAt,
  edgeSpeed,
  type BoardColumn,
  type Move,
} from './geometry';

/** The scroller that holds the columns. Each column's own goes by the column's id. */
export const SIDEWAYS = 'sideways';

// A browser follows the release of a dragged card with a click on it.
const CLICK_AFTER_DROP_MS = 150;
// Until it has been carried this far, a card held near an edge scrolls nothing and lands where it was.
const SETTING_OFF = 8;

export interface Point {
  x: number;
  y: number;
}

/** Where a card was pressed: within its column's cards, and on the screen. */
export interface Press extends Point {
  absoluteX: number;
  absoluteY: number;
}

interface DragState {
  /** The card in the air. */
  card?: Card;
  /** Where it would land. */
  over?: Move;
  /** The board as it was when the card was lifted. Other people's moves wait, so that nothing shifts under it. */
  heldColumns?: BoardColumn[];
}

interface Scene {
  columns: BoardColumn[];
  width: number;
  height: number;
  pitch: number;
  onMove: (move: Move) => void;
}

interface Flight {
  scene: Scene;
  home: Move;
  press: Press;
  /** The pointer within the board's frame: where it pressed, and where it is now. */
  start: Point;
  pointer: Point;
  /** The pointer within the card. */
  grip: Point;
  hasSetOff: boolean;
}

export interface Drag {
  store: StoreApi<DragState>;
  setScene: (scene: Scene) => void;
  setScroller: (name: string, view: ScrollView | null) => void;
  noteScroll: (name: string, offset: number) => void;
  lift: (columnId: string, press: Press) => void;
  follow: (pointer: Press) => void;
  drop: () => void;
  cancel: () => void;
  /** A card is in the air, or landed a moment ago. */
  isBusy: () => boolean;
}

/** Carries one card at a time across a board. `corner` follows the card's top left, within the board's frame. */
export function createDrag(corner: SharedValue<Point>): Drag {
  const store = createStore<DragState>(() => ({}));
  const scrollers = new Map<string, ScrollView | null>();
  const offsets = new Map<string, number>();
  const offsetOf = (name: string): number => offsets.get(name) ?? 0;
  let scene: Scene | undefined;
  let flight: Flight | undefined;
  let nextFrame = 0;
  let landedAt = 0;

  function aim(): void {
    if (!flight?.hasSetOff) return;
    const { home, grip, pointer } = flight;
    const { columns, height, pitch } = flight.scene;
    const column = columns[columnIndexAt(pointer.x + offsetOf(SIDEWAYS), columns.length)];
    if (!column) return;
    const top =
      clamp(pointer.y - grip.y - COLUMN_BAR, 0, height - 2 * COLUMN_BAR - pitch) + offsetOf(column.id);
    const last = column.tasks.length - (column.id === home.columnId ? 1 : 0);
    const position = clamp(Math.round(top / pitch), 0, last);
    const { over } = store.getState();
    if (over?.columnId !== column.id || over.position !== position)
      store.setState({ over: { id: home.id, columnId: column.id, position } });
  }

  function scrollBy(name: string, axis: keyof Point, distance: number): void {
    if (distance !== 0) scrollers.get(name)?.scrollTo({ [axis]: offsetOf(name) + distance, animated: false });
  }

  function scrollAtEdges(since: number): void {
    nextFrame = requestAnimationFrame(() => {
      const { over } = store.getState();
      if (!flight || !over) return;
      const { width, height } = flight.scene;
      const now = performance.now();
      scrollBy(SIDEWAYS, 'x', edgeSpeed(flight.pointer.x, 0, width) * (now - since));
      scrollBy(
        over.columnId,
        'y',
        edgeSpeed(flight.pointer.y, COLUMN_BAR, height - COLUMN_BAR) * (now - since),
      );
      aim();
      scrollAtEdges(now);
    });
  }

  function lift(columnId: string, press: Press): void {
    if (!scene || flight) return;
    const { columns, pitch } = scene;
    const columnIndex = columns.findIndex(({ id }) => id === columnId);
    const position = Math.floor(press.y / pitch);
    const card = columns[columnIndex]?.tasks[position];
    if (!card) return;

    const home = { id: card.id, columnId, position };
    const pointer = {
      x: cardLeftIn(columnIndex) - offsetOf(SIDEWAYS) + press.x,
      y: COLUMN_BAR - offsetOf(columnId) + press.y,
    };
    const grip = { x: press.x, y: press.y % pitch };
    flight = { scene, home, press, grip, pointer, start: pointer, hasSetOff: false };
    follow(press);
    store.setState({ card, over: home, heldColumns: columns });
  }

  function follow({ absoluteX, absoluteY }: Press): void {
    if (!flight) return;
    const { press, start, grip } = flight;
    const [across, down] = [absoluteX - press.absoluteX, absoluteY - press.absoluteY];
    flight.pointer = { x: start.x + across, y: start.y + down };
    corner.set({ x: flight.pointer.x - grip.x, y: flight.pointer.y - grip.y });
    if (flight.hasSetOff || Math.hypot(across, down) < SETTING_OFF) return;
    flight.hasSetOff = true;
    scrollAtEdges(performance.now());
  }

  function cancel(): void {
    if (!flight) return;
    cancelAnimationFrame(nextFrame);
    flight = undefined;
    landedAt = performance.now();
    store.setState({}, true);
  }

  function drop(): void {
    aim();
    const { over } = store.getState();
    if (over && (over.columnId !== flight?.home.columnId || over.position !== flight.home.position))
      scene?.onMove(over);
    cancel();
  }

  return {
    store,
    lift,
    follow,
    drop,
    cancel,
    setScene: (current) => void (scene = current),
    setScroller: (name, view) => void scrollers.set(name, view),
    noteScroll: (name, offset) => void offsets.set(name, offset),
    isBusy: () => flight !== undefined || performance.now() - landedAt < CLICK_AFTER_DROP_MS,
  };
}
