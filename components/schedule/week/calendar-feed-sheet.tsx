import {
  createCalendarFeed,
  getCalendarFeed,
  revokeCalendarFeed,
} from '@bellwether/contract/schedule/routes';
import type { CalendarFeed } from '@bellwether/contract/schedule/schemas';
import { setStringAsync } from 'expo-clipboard';
import { openURL } from 'expo-linking';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/ui/banner';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { ConfirmButton } from '@/components/ui/confirm';
import { Loaded } from '@/components/ui/loaded';
import { Sheet } from '@/components/ui/sheet';
import { Text } from '@/components/ui/text';
import { useFormat } from '@/hooks/use-format';
import { useRead } from '@/hooks/use-read';
import { useWrite } from '@/hooks/use-write';
import { showConfirmation, showFailure } from '@/src/utils/toast';

function NewLink({ url }: { url: string }): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <Banner tone="warning" icon="key" message={t('schedule.feed.shown_once')} />
      <Card>
        <Text selectable variant="detail" tone="plain">
          {url}
        </Text>
      </Card>
      <Button
        icon="calendar"
        label={t('schedule.feed.subscribe')}
        onPress={() => void openURL(url.replace(/^https?/, 'webcal')).catch(showFailure)}
      />
      <Button
        kind="secondary"
        icon="copy-outline"
        label={t('schedule.feed.copy')}
        onPress={() =>
          void setStringAsync(url).then(() => showConfirmation(t('schedule.feed.copied')), showFailure)
        }
      />
    </>
  );
}

export function CalendarFeedSheet({ onClose }: { onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const feed = useRead(getCalendarFeed, {});
  const create = useWrite(createCalendarFeed);
  const revoke = useWrite(revokeCalendarFeed);
  const [url, setUrl] = useState<string>();
  const handleCreate = (): void => create.run({}, (created) => setUrl(created.url));

  function renderFeed({ createdAt }: CalendarFeed): ReactElement {
    if (url) return <NewLink url={url} />;
    if (!createdAt)
      return <Button label={t('schedule.feed.create')} isBusy={create.isPending} onPress={handleCreate} />;
    return (
      <>
        <Banner
          tone="good"
          icon="checkmark-circle"
          message={t('schedule.feed.since', { date: format.instant(createdAt, { dateStyle: 'medium' }) })}
        />
        <ConfirmButton
          kind="secondary"
          label={t('schedule.feed.replace')}
          title={t('schedule.feed.replace')}
          message={t('schedule.feed.stops_working')}
          onConfirm={handleCreate}
        />
        <ConfirmButton
          label={t('schedule.feed.revoke')}
          title={t('schedule.feed.revoke')}
          message={t('schedule.feed.stops_working')}
          onConfirm={() => revoke.run({})}
        />
      </>
    );
  }

  return (
    <Sheet title={t('schedule.feed.title')} onClose={onClose}>
      <Text tone="muted">{t('schedule.feed.explanation')}</Text>
      <Loaded query={feed}>{renderFeed}</Loaded>
    </Sheet>
  );
}
