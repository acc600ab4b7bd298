import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Card } from '@/components/ui/card';
import { Text } from '@/components/ui/text';
import { color, ink, size, space, type Ink, type Tone } from '@/src/theme';

export interface TimeBlockProps {
  title: string;
  lines: string[];
  /** A last line that stands out. */
  status?: { label: string; tone: Tone };
  look: keyof typeof blockLooks;
}

const TITLE_INKS: Partial<Record<TimeBlockProps['look'], Ink>> = { open: 'warning', away: 'muted' };

/** A stretch of time in a grid's cell. */
export function TimeBlock({
  title,
  lines,
  status,
  look,
  context,
  onPress,
}: TimeBlockProps & { context: string; onPress?: () => void }): ReactElement {
  return (
    <Card
      aria-label={[context, title, ...lines, status?.label].filter(Boolean).join(', ')}
      role={onPress ? 'button' : 'group'}
      onPress={onPress}
      style={[styles.block, blockLooks[look]]}
    >
      <Text variant="label" tone={TITLE_INKS[look] ?? 'plain'}>
        {title}
      </Text>
      {lines.map((line, index) => (
        <Text key={index} variant="detail" numberOfLines={1}>
          {line}
        </Text>
      ))}
      {status && (
        <Text variant="badge" tone={status.tone}>
          {status.label}
        </Text>
      )}
    </Card>
  );
}

export const blockLooks = StyleSheet.create({
  plain: { borderColor: color.accentLine, backgroundColor: color.accentFaint },
  own: { borderColor: ink.accent, backgroundColor: color.accentFaint },
  open: { borderColor: ink.warning, borderStyle: 'dashed' },
  draft: { borderColor: ink.muted, borderStyle: 'dashed' },
  away: { borderColor: color.raised, backgroundColor: color.raised },
});

const styles = StyleSheet.create({ block: { minHeight: size.touch, padding: space.tight, gap: 0 } });
