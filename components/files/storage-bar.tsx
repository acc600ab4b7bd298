import { clearChatFiles, getStorage } from '@bellwether/contract/files/routes';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '@/components/ui/card';
import { ConfirmButton } from '@/components/ui/confirm';
import { Facts } from '@/components/ui/facts';
import { ChoiceField } from '@/components/ui/fields/choice-field';
import { ProgressBar } from '@/components/ui/progress-bar';
import { Sheet } from '@/components/ui/sheet';
import { Text } from '@/components/ui/text';
import { useFormat } from '@/hooks/use-format';
import { useCan } from '@/hooks/use-me';
import { useRead } from '@/hooks/use-read';
import { useSheet } from '@/hooks/use-sheet';
import { useWrite } from '@/hooks/use-write';

const NEARLY_FULL = 0.9;

function ClearChatFiles({ locationId }: { locationId: string }): ReactElement {
  const { t } = useTranslation();
  const clear = useWrite(clearChatFiles);
  const [days, setDays] = useState(90);
  return (
    <>
      <ChoiceField
        label={t('files.chat_older_than')}
        options={[30, 90, 365].map((count) => ({ value: count, label: t('files.days', { count }) }))}
        value={days}
        onChange={setDays}
      />
      <ConfirmButton
        label={t('files.clear_chat')}
        isBusy={clear.isPending}
        title={t('files.clear_chat_title')}
        message={t('files.clear_chat_message', { count: days })}
        onConfirm={() => clear.run({ id: locationId, olderThanDays: days })}
      />
    </>
  );
}

export function StorageBar({ locationId }: { locationId: string }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const mayManage = useCan('documents.manage', locationId);
  const storage = useRead(getStorage, { id: locationId }).data;
  const sheet = useSheet();
  const share = storage ? storage.usedBytes / storage.limitBytes : 0;
  const usage = storage
    ? t('files.used', { used: format.bytes(storage.usedBytes), limit: format.bytes(storage.limitBytes) })
    : t('files.storage');
  return (
    <>
      <Card onPress={sheet.open}>
        <Text variant="detail">{usage}</Text>
        <ProgressBar
          label={t('files.storage')}
          share={share}
          tone={share >= NEARLY_FULL ? 'warning' : 'accent'}
        />
      </Card>
      {sheet.isOpen && storage && (
        <Sheet title={t('files.storage')} subtitle={usage} onClose={sheet.close}>
          <Facts
            facts={[
              ...storage.uses.map(({ ownerType, usedBytes }) => ({
                label: t(`files.owners.${ownerType}`),
                value: format.bytes(usedBytes),
              })),
              {
                label: t('files.free'),
                value: format.bytes(Math.max(storage.limitBytes - storage.usedBytes, 0)),
              },
            ]}
          />
          {mayManage && <ClearChatFiles locationId={locationId} />}
        </Sheet>
      )}
    </>
  );
}
