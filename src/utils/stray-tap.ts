import { Platform, type GestureResponderEvent } from 'react-native';

const DOUBLE_TAP_MS = 300;
const DOUBLE_TAP_POINTS = 16;

let last = { control: '', timestamp: 0, pageX: 0, pageY: 0 };

/** The second half of a double tap, landing on whatever the first half uncovered, such as the tabs under a sheet. */
export function isStrayTap(control: string, event?: GestureResponderEvent): boolean {
  // A key press in a browser has no native event.
  if (!event?.nativeEvent) return false;
  const {
    timestamp,
    pageX,
    pageY,
    detail = 0,
  } = event.nativeEvent as GestureResponderEvent['nativeEvent'] & { detail?: number };
  const isSecond =
    Platform.OS === 'web'
      ? detail > 1
      : timestamp - last.timestamp < DOUBLE_TAP_MS &&
        Math.hypot(pageX - last.pageX, pageY - last.pageY) < DOUBLE_TAP_POINTS;
  const isStray = isSecond && control !== last.control;
  last = { control, timestamp, pageX, pageY };
  return isStray;
}
