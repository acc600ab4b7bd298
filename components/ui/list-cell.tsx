import { useLayoutEffect, useRef, type ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';

/** FlashList's cell. A browser can report a cell's size after its item has gone, which would make FlashList throw. */
export function ListCell({ onLayout, ...cell }: ViewProps): ReactElement {
  const whileMounted = useRef(onLayout);
  useLayoutEffect(() => {
    whileMounted.current = onLayout;
    return () => (whileMounted.current = undefined);
  }, [onLayout]);
  return <View {...cell} onLayout={(event) => whileMounted.current?.(event)} />;
}
