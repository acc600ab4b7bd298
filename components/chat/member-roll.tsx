import type { Person } from '@bellwether/contract/people/schemas';
import type { ReactElement } from 'react';
import { Avatar } from '@/components/ui/avatar';
import { Row, RowGroup } from '@/components/ui/row';
import { Stack } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';

export function MemberRoll({ title, people }: { title: string; people: Person[] }): ReactElement | null {
  if (people.length === 0) return null;
  return (
    <Stack role="group" aria-label={title} gap="hair">
      <Text variant="label">{title}</Text>
      <RowGroup>
        {people.map(({ id, name, photoUrl }) => (
          <Row key={id} title={name} leading={<Avatar name={name} photoUrl={photoUrl} size={32} />} />
        ))}
      </RowGroup>
    </Stack>
  );
}
