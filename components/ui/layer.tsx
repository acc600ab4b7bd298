import {
  createContext,
  use,
  useId,
  useLayoutEffect,
  useReducer,
  type ReactElement,
  type ReactNode,
} from 'react';
import { Keyboard, Modal, StyleSheet, View } from 'react-native';
import { useIsOnScreen } from '@/hooks/use-is-on-screen';
import type { LayerProps } from './layer-props';
import { Toasts } from './toasts';

type Layers = ReadonlyMap<string, LayerProps>;
/** With no `layer`, it takes one away. */
type Placement = { id: string; layer?: LayerProps };

const PlaceContext = createContext<(placement: Placement) => void>(() => undefined);

function withPlacement(layers: Layers, { id, layer }: Placement): Layers {
  const placed = new Map(layers);
  if (layer) placed.set(id, layer);
  else placed.delete(id);
  return placed;
}

/**
 * Draws the layers of everything inside it in one native modal. iOS presents and dismisses one modal at a
 * time: if two close together, the lower one stays, unseen, and swallows every touch.
 */
export function LayerHost({ children }: { children: ReactNode }): ReactElement {
  const [layers, place] = useReducer(withPlacement, new Map());
  const isOnScreen = useIsOnScreen();
  const top = [...layers.values()].at(-1);
  return (
    <PlaceContext value={place}>
      {children}
      {top && isOnScreen && (
        <Modal
          transparent
          statusBarTranslucent
          navigationBarTranslucent
          supportedOrientations={['portrait', 'portrait-upside-down', 'landscape']}
          onRequestClose={top.onRequestClose}
        >
          {[...layers].map(([id, layer]) => (
            <View
              key={id}
              aria-hidden={layer !== top}
              onAccessibilityEscape={layer.onRequestClose}
              style={StyleSheet.absoluteFill}
            >
              {layer.children}
            </View>
          ))}
          <Toasts />
        </Modal>
      )}
    </PlaceContext>
  );
}

/** Covers the screen while it is mounted. Its children get the host's contexts, and each change one commit late. */
export function Layer(layer: LayerProps): null {
  const id = useId();
  const place = use(PlaceContext);
  useLayoutEffect(() => place({ id, layer }));
  useLayoutEffect(() => {
    // The field that is being covered would keep the keyboard.
    Keyboard.dismiss();
    return () => place({ id });
  }, [id, place]);
  return null;
}
