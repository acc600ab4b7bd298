import type { ImportResult } from '@bellwether/contract/sources/imports';
import type { SkippedRows as Group } from '@bellwether/contract/sources/mapping';
import { isFault } from '@bellwether/contract/sources/rules';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge } from '@/components/ui/badge';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Section } from '@/components/ui/screen';
import { Inline, Stack } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';
import { joinWords } from './source-words';

const ROWS_AT_FIRST = 3;

function ReasonCard({ group: { reason, count, rows } }: { group: Group }): ReactElement {
  const { t } = useTranslation();
  const [isExpanded, setIsExpanded] = useState(false);
  const shown = isExpanded ? rows : rows.slice(0, ROWS_AT_FIRST);
  return (
    <Card>
      <Inline>
        <Stack grow>
          <Text variant="row">{t(`sources.reasons.${reason}`)}</Text>
        </Stack>
        <Badge tone={isFault(reason) ? 'warning' : 'muted'} label={t('sources.rows', { count })} />
      </Inline>
      <Stack>
        {shown.map(({ row, value }, index) => (
          <Text key={index} variant="detail">
            {joinWords(t('sources.row', { row }), value)}
          </Text>
        ))}
        {isExpanded && count > rows.length && (
          <Text variant="detail">{t('sources.and_more', { more: count - rows.length })}</Text>
        )}
      </Stack>
      {shown.length < rows.length && (
        <Button kind="quiet" label={t('common.show_more')} onPress={() => setIsExpanded(true)} />
      )}
    </Card>
  );
}

export function SkippedRows({ result }: { result: ImportResult }): ReactElement[] {
  const { t } = useTranslation();
  return (['skipped', 'blanked'] as const)
    .filter((list) => result[list].length > 0)
    .map((list) => (
      <Section key={list} title={t(`sources.${list}`)}>
        {result[list].map((group) => (
          <ReasonCard key={group.reason} group={group} />
        ))}
      </Section>
    ));
}
