import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { color, corner, ink, type Tone } from '@/src/theme';

interface Props {
  label: string;
  /** From 0 to 1. */
  share: number;
  /** Where it should be by now. */
  mark?: number;
  tone?: Tone;
}

const asPercent = (share: number): number => Math.round(Math.min(Math.max(share, 0), 1) * 100);

export function ProgressBar({ label, share, mark, tone = 'accent' }: Props): ReactElement {
  return (
    <View
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={asPercent(share)}
      style={styles.track}
    >
      <View style={[styles.fill, { width: `${asPercent(share)}%`, backgroundColor: ink[tone] }]} />
      {mark !== undefined && mark > 0 && mark < 1 && (
        <View style={[styles.mark, { left: `${asPercent(mark)}%` }]} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  track: { height: 8, borderRadius: corner.bar, backgroundColor: color.line },
  fill: { height: 8, borderRadius: corner.bar },
  mark: { position: 'absolute', top: -3, width: 2, height: 14, backgroundColor: ink.plain },
});
