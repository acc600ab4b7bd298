import type { ImportProgress as Progress } from '@bellwether/contract/sources/imports';
import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ProgressBar } from '@/components/ui/progress-bar';
import { Stack } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';
import { useServices } from '@/hooks/use-services';

/** The part of the bar that sending a file takes. The server reports the rest. */
const SENDING = 0.25;

interface Props {
  sourceId?: string;
  /** How much of the file has been sent, where there is one. */
  sentShare?: number;
}

/** Mount it while an import or its preview runs. */
export function ImportProgress({ sourceId, sentShare }: Props): ReactElement {
  const { t } = useTranslation();
  const { realtime } = useServices();
  const [heard, setHeard] = useState<Progress>();
  useEffect(
    () =>
      realtime.on('import:progress', (progress) => {
        if (progress.sourceId === sourceId) setHeard(progress);
      }),
    [realtime, sourceId],
  );

  const label = t(
    `sources.stages.${heard?.stage ?? (sentShare !== undefined && sentShare < 1 ? 'sending' : 'starting')}`,
  );
  return (
    <Stack gap="hair">
      <Text variant="detail">{label}</Text>
      <ProgressBar
        label={label}
        share={heard ? SENDING + heard.share * (1 - SENDING) : (sentShare ?? 0) * SENDING}
      />
    </Stack>
  );
}
