import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Avatar } from '@/components/ui/avatar';
import { Row, RowGroup } from '@/components/ui/row';
import { Text } from '@/components/ui/text';
import { useFormat } from '@/hooks/use-format';
import { ConfirmCompletionButton } from './standing-actions';
import { StatusBadge } from './standing-facts';
import { StandingSheet } from './standing-sheet';
import { describeDate } from './standing-words';
import type { Standing } from './use-training';

interface Props {
  standings: Standing[];
  /** What every row has in common, and so leaves unsaid. */
  sharing?: 'module' | 'person';
}

export function StandingList({ standings, sharing }: Props): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const [openId, setOpenId] = useState<string>();
  const opened = standings.find(({ id }) => id === openId);

  function renderRow(standing: Standing): ReactElement {
    const { id, person, module, status, isOwn } = standing;
    const isConfirmable = status === 'waiting' && !isOwn;
    const date = describeDate(standing, t, format);
    return (
      <Row
        key={id}
        title={sharing === 'person' ? module.title : person.name}
        leading={sharing !== 'person' && <Avatar name={person.name} photoUrl={person.photoUrl} />}
        trailing={!isConfirmable && <StatusBadge status={status} />}
        actions={isConfirmable && <ConfirmCompletionButton kind="secondary" standing={standing} />}
        onPress={() => setOpenId(id)}
      >
        {!sharing && (
          <Text variant="detail" tone="plain">
            {module.title}
          </Text>
        )}
        {date ? <Text variant="detail">{date}</Text> : null}
      </Row>
    );
  }

  return (
    <>
      <RowGroup>{standings.map(renderRow)}</RowGroup>
      {opened && <StandingSheet standing={opened} onClose={() => setOpenId(undefined)} />}
    </>
  );
}
