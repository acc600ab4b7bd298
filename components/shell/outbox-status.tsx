import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/button';
import { Icon } from '@/components/ui/icon';
import { Inline, Stack } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';
import { describeProblem } from '@/src/i18n';
import { removeEntry, retryEntry, type OutboxEntry } from '@/src/store/outbox';
import { showFailure } from '@/src/utils/toast';

/** "Pending", or why the server refused a queued write, with what can be done about it. */
export function OutboxStatus({ entry }: { entry: OutboxEntry }): ReactElement {
  const { t } = useTranslation();
  if (!entry.refusal) {
    return (
      <Inline gap="hair">
        <Icon name="time-outline" tone="muted" size={14} />
        <Text variant="detail">{t('shell.pending')}</Text>
      </Inline>
    );
  }
  return (
    <Stack gap="tight">
      <Text role="alert" variant="detail" tone="bad">
        {t('shell.not_sent', { reason: describeProblem(entry.refusal) })}
      </Text>
      <Inline>
        <Button
          kind="secondary"
          label={t('common.retry')}
          onPress={() => void retryEntry(entry).catch(showFailure)}
        />
        <Button
          kind="danger"
          label={t('common.discard')}
          onPress={() => void removeEntry(entry).catch(showFailure)}
        />
      </Inline>
    </Stack>
  );
}
