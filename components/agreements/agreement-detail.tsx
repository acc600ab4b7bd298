import { deleteAgreement, getAgreement, listAgreements } from '@bellwether/contract/agreements/routes';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AttachmentRow } from '@/components/files/attachment-row';
import { Button } from '@/components/ui/button';
import { ConfirmButton } from '@/components/ui/confirm';
import { Facts } from '@/components/ui/facts';
import { Loaded } from '@/components/ui/loaded';
import { RowGroup } from '@/components/ui/row';
import { Screen } from '@/components/ui/screen';
import { Inline } from '@/components/ui/stack';
import { useFormat } from '@/hooks/use-format';
import { useLocationNames } from '@/hooks/use-me';
import { useNavigation } from '@/hooks/use-navigation';
import { useListedRecord } from '@/hooks/use-read';
import { useSheet } from '@/hooks/use-sheet';
import { useWrite } from '@/hooks/use-write';
import { AgreementSheet } from './agreement-sheet';

export function AgreementDetail({ id }: { id: string }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useNavigation();
  const query = useListedRecord(getAgreement, listAgreements, id);
  const locationNames = useLocationNames(query.data?.locationIds ?? []);
  const remove = useWrite(deleteAgreement);
  const editor = useSheet();
  const dateOf = (day: string | null): string | null => day && format.day(day, { dateStyle: 'medium' });
  return (
    <Loaded query={query} isInset>
      {(agreement) => (
        <Screen title={agreement.title} subtitle={agreement.parties}>
          <Facts
            facts={[
              { label: t('locations.title'), value: locationNames || t('agreements.whole_company') },
              {
                label: t('agreements.signed_on'),
                value: dateOf(agreement.signedOn) ?? t('agreements.unsigned'),
              },
              {
                label: t(agreement.isRenewalDue ? 'agreements.due' : 'agreements.renews_on'),
                value: dateOf(agreement.renewsOn),
                tone: agreement.isRenewalDue ? 'warning' : 'plain',
              },
            ]}
          />
          <RowGroup>
            <AttachmentRow attachment={agreement.attachment} />
          </RowGroup>
          <Inline>
            <Button
              grow
              kind="secondary"
              icon="create-outline"
              label={t('common.edit')}
              onPress={editor.open}
            />
            <ConfirmButton
              grow
              icon="trash-outline"
              label={t('common.delete')}
              title={t('agreements.delete_title')}
              message={t('agreements.delete_message')}
              onConfirm={() => remove.run({ id }, () => navigation.navigate('Agreements'))}
            />
          </Inline>
          {editor.isOpen && <AgreementSheet agreement={agreement} onClose={editor.close} />}
        </Screen>
      )}
    </Loaded>
  );
}
