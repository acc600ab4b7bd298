import { useQuery } from '@tanstack/react-query';
import axios from 'axios';
import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/ui/banner';
import { useServices } from '@/hooks/use-services';

/** Scripts are named by their content, so a page that names one we lack is another release. */
async function isNewReleaseServed(): Promise<boolean> {
  const { data: served } = await axios.get<Document>('/app/', { responseType: 'document' });
  const running = Array.from(document.scripts, ({ src }) => src);
  return Array.from(served.scripts).some(({ src }) => !running.includes(src));
}

/** It waits for a tap, since a reload would empty an open form. The outbox and drafts are stored, and outlast it. */
export function ReleaseBanner(): ReactElement | null {
  const { t } = useTranslation();
  const { realtime } = useServices();
  const { data: isOutdated, refetch } = useQuery({
    queryKey: ['release'],
    queryFn: isNewReleaseServed,
    enabled: false,
    meta: { isTransient: true },
  });
  // An upgrade restarts the server, so the socket's return is the moment to look.
  useEffect(
    () => realtime.on('connected', () => void refetch({ cancelRefetch: false })),
    [realtime, refetch],
  );
  if (!isOutdated) return null;
  return (
    <Banner
      isFlush
      tone="accent"
      icon="sparkles"
      message={t('shell.new_release')}
      action={{ label: t('shell.reload'), onPress: () => window.location.reload() }}
    />
  );
}
