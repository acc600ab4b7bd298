import type { Person } from '@bellwether/contract/people/schemas';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Avatar } from '@/components/ui/avatar';
import { Badge } from '@/components/ui/badge';
import { Card } from '@/components/ui/card';
import { Inline, Stack } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';
import type { Tone } from '@/src/theme';

interface Props {
  person: Person;
  /** What is asked for. */
  lines: string[];
  status: { label: string; tone: Tone };
  children: ReactNode;
}

export function RequestCard({ person, lines, status, children }: Props): ReactElement {
  return (
    <Card>
      <Inline gap="snug">
        <Avatar {...person} />
        <Stack grow>
          <Inline wrap gap="hair" style={styles.heading}>
            <Text variant="row" style={styles.name}>
              {person.name}
            </Text>
            <Badge {...status} />
          </Inline>
          {lines.map((line, index) => (
            <Text key={index} variant="detail" tone={index === 0 ? 'plain' : 'muted'}>
              {line}
            </Text>
          ))}
        </Stack>
      </Inline>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({ heading: { justifyContent: 'space-between' }, name: { flexShrink: 1 } });
