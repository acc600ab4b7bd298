import type { BoardWithCards } from '@bellwether/contract/tasks/schemas';
import { size, space } from '@/src/theme';

// Every card is equally tall, so where one stands is arithmetic, and nothing is measured during a drag.

export type BoardColumn = BoardWithCards['columns'][number];

export interface Move {
  id: string;
  columnId: string;
  position: number;
}

export const BOARD_MARGIN = space.base;
export const COLUMN_WIDTH = 272;
export const COLUMN_GAP = space.snug;
export const COLUMN_PADDING = space.tight;
/** The height of a column's heading, and of its "Add card" button. */
export const COLUMN_BAR = size.touch;
export const CARD_WIDTH = COLUMN_WIDTH - 2 * COLUMN_PADDING;
export const CARD_GAP = space.tight;

const EDGE = 56;
const POINTS_PER_MS = 0.8;

/** From the top of one card to the top of the next, with room for two lines of title and one of marks. */
export function cardPitch(fontScale: number): number {
  return Math.round(38 + 62 * fontScale);
}

export function clamp(value: number, lowest: number, highest: number): number {
  return Math.max(lowest, Math.min(value, highest));
}

export function cardLeftIn(columnIndex: number): number {
  return BOARD_MARGIN + columnIndex * (COLUMN_WIDTH + COLUMN_GAP) + COLUMN_PADDING;
}

export function columnIndexAt(x: number, columnCount: number): number {
  return clamp(
    Math.floor((x - BOARD_MARGIN + COLUMN_GAP / 2) / (COLUMN_WIDTH + COLUMN_GAP)),
    0,
    columnCount - 1,
  );
}

/** How fast to scroll for a pointer between two edges: not at all in the middle, and faster nearer to either. */
export function edgeSpeed(pointer: number, start: number, end: number): number {
  const depth = (inside: number): number => clamp(1 - inside / EDGE, 0, 2) ** 2;
  return (depth(end - pointer) - depth(pointer - start)) * POINTS_PER_MS;
}

/** The columns as they will be once the server has made a move. */
export function withMove(columns: BoardColumn[], { id, columnId, position }: Move): BoardColumn[] {
  const card = columns.flatMap(({ tasks }) => tasks).find((task) => task.id === id);
  if (!card) return columns;
  return columns.map((column) => {
    if (column.id !== columnId && column.id !== card.columnId) return column;
    const tasks = column.tasks.filter((task) => task !== card);
    if (column.id === columnId)
      tasks.splice(position, 0, { ...card, columnId, state: column.state ?? card.state });
    return { ...column, tasks };
  });
}
