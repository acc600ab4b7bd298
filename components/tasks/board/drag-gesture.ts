import { Platform } from 'react-native';
import { Gesture, PointerType, type ComposedGesture, type PanGesture } from 'react-native-gesture-handler';
import type { Drag, Press } from './drag';

const HOLD_MS = 250;
const MOUSE_TRAVEL = 4;

function carrying(drag: Drag, columnId: string): PanGesture {
  let press: Press | undefined;
  return Gesture.Pan()
    .runOnJS(true)
    .maxPointers(1)
    .onBegin((event) => (press = event))
    .onStart((event) => drag.lift(columnId, press ?? event))
    .onUpdate(drag.follow)
    .onEnd((_event, isReleased) => (isReleased ? drag.drop() : drag.cancel()));
}

function onlyFor(pointers: PointerType[], pan: PanGesture): PanGesture {
  return pan.onTouchesDown(({ pointerType }, gesture) => pointers.includes(pointerType) || gesture.fail());
}

/** A finger holds a card to lift it, so that a swipe only ever scrolls. In a browser, a mouse just pulls. */
export function dragGesture(drag: Drag, columnId: string): PanGesture | ComposedGesture {
  const hold = carrying(drag, columnId).activateAfterLongPress(HOLD_MS);
  if (Platform.OS !== 'web') return hold;
  const pull = carrying(drag, columnId).minDistance(MOUSE_TRAVEL);
  return Gesture.Race(
    onlyFor([PointerType.TOUCH, PointerType.STYLUS], hold),
    onlyFor([PointerType.MOUSE], pull),
  );
}

/** Keeps a browser from scrolling under the finger that carries a card, until the returned function is called. */
export function holdPageStill(drag: Drag): (() => void) | undefined {
  if (Platform.OS !== 'web') return undefined;
  function handleTouchMove(event: TouchEvent): void {
    if (drag.store.getState().card && event.cancelable) event.preventDefault();
  }
  document.addEventListener('touchmove', handleTouchMove, { passive: false });
  return () => document.removeEventListener('touchmove', handleTouchMove);
}
