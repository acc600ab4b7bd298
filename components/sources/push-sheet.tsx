import { issuePushToken, revokePushToken } from '@bellwether/contract/sources/routes';
import type { PushToken, Source } from '@bellwether/contract/sources/schemas';
import { setStringAsync } from 'expo-clipboard';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/ui/banner';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { ConfirmButton } from '@/components/ui/confirm';
import { Sheet } from '@/components/ui/sheet';
import { Text } from '@/components/ui/text';
import { useWrite } from '@/hooks/use-write';
import { showConfirmation, showFailure } from '@/src/utils/toast';

function NewToken({ token, url }: PushToken): ReactElement {
  const { t } = useTranslation();
  const command = `curl --fail-with-body -H "Authorization: Bearer ${token}" --data-binary @export.csv ${url}`;
  const copy = (text: string): void =>
    void setStringAsync(text).then(() => showConfirmation(t('sources.push.copied')), showFailure);
  return (
    <>
      <Banner tone="warning" icon="key" message={t('sources.push.shown_once')} />
      <Card>
        <Text selectable variant="detail" tone="plain">
          {command}
        </Text>
      </Card>
      <Button icon="copy-outline" label={t('sources.push.copy_command')} onPress={() => copy(command)} />
      <Button kind="secondary" label={t('sources.push.copy_token')} onPress={() => copy(token)} />
    </>
  );
}

export function PushSheet({ source, onClose }: { source: Source; onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const { id, name, kind, hasPushToken } = source;
  const [issued, setIssued] = useState<PushToken>();
  const issue = useWrite(issuePushToken);
  const revoke = useWrite(revokePushToken);
  const handleIssue = (): void => issue.run({ id }, setIssued);
  const ending = { title: t('sources.push.end_title'), message: t('sources.push.end_message') };

  return (
    <Sheet title={t('sources.push.title')} subtitle={name} onClose={onClose}>
      <Text tone="muted">{`${t('sources.push.about')} ${t(`sources.push.about_${kind}`)}`}</Text>
      {issued && <NewToken {...issued} />}
      {!issued && !hasPushToken && (
        <Button
          icon="key-outline"
          label={t('sources.push.issue')}
          isBusy={issue.isPending}
          onPress={handleIssue}
        />
      )}
      {!issued && hasPushToken && (
        <>
          <ConfirmButton
            {...ending}
            kind="secondary"
            label={t('sources.push.replace')}
            onConfirm={handleIssue}
          />
          <ConfirmButton
            {...ending}
            label={t('sources.push.revoke')}
            onConfirm={() => revoke.run({ id }, onClose)}
          />
        </>
      )}
    </Sheet>
  );
}
