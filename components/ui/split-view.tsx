import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useIsWide } from '@/hooks/use-is-wide';
import { color, size } from '@/src/theme';
import { EmptyState, type EmptyStateProps } from './empty-state';

interface Props {
  list: ReactNode;
  /** Key it by its record's id, or one record's draft shows in the next. */
  detail: ReactElement | null;
  /** What a tablet's empty pane says. */
  placeholder: EmptyStateProps;
}

/** List and detail side by side on a tablet, and one or the other on a phone. */
export function SplitView({ list, detail, placeholder }: Props): ReactElement {
  const isWide = useIsWide();
  // Turning the device upright only hides the list, so that a form opened from it keeps what was typed.
  const [hasBeenWide, setHasBeenWide] = useState(isWide);
  if (isWide && !hasBeenWide) setHasBeenWide(true);
  const narrowList = detail ? styles.hidden : styles.pane;
  return (
    <View style={styles.panes}>
      {(hasBeenWide || !detail) && <View style={isWide ? styles.listPane : narrowList}>{list}</View>}
      {(isWide || detail) && <View style={styles.pane}>{detail ?? <EmptyState {...placeholder} />}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  panes: { flex: 1, flexDirection: 'row' },
  listPane: { width: '44%', maxWidth: size.listPane, borderEndWidth: 1, borderEndColor: color.line },
  hidden: { display: 'none' },
  pane: { flex: 1, justifyContent: 'center' },
});
