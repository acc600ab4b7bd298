import { Language } from '@bellwether/contract/language';
import { exportMyData, updateProfile } from '@bellwether/contract/profile/routes';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { SignOutButton } from '@/components/auth/sign-out-button';
import { DeletionSheet, NameSheet, PasswordSheet } from '@/components/profile/account-sheets';
import { PhotoRow } from '@/components/profile/photo-row';
import { Avatar } from '@/components/ui/avatar';
import { Button } from '@/components/ui/button';
import { OptionSheet } from '@/components/ui/option-list';
import { Row, RowGroup } from '@/components/ui/row';
import { Screen } from '@/components/ui/screen';
import { useDownload } from '@/hooks/use-files';
import { useMe } from '@/hooks/use-me';
import { useNavigation } from '@/hooks/use-navigation';
import { useWrite } from '@/hooks/use-write';

const LANGUAGES = ['device', ...Language.options] as const;

export default function ProfileScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { name, email, photoUrl, language } = useMe();
  const update = useWrite(updateProfile);
  const { openExport } = useDownload();
  const [sheet, setSheet] = useState<'name' | 'language' | 'password' | 'deletion'>();
  const close = (): void => setSheet(undefined);

  return (
    <Screen title={name} subtitle={email} leading={<Avatar name={name} photoUrl={photoUrl} size={64} />}>
      <RowGroup>
        <Row
          hasChevron
          icon="person"
          title={t('profile.name')}
          detail={name}
          onPress={() => setSheet('name')}
        />
        <PhotoRow />
        <Row
          hasChevron
          icon="language"
          title={t('profile.language')}
          detail={t(`profile.languages.${language ?? 'device'}`)}
          onPress={() => setSheet('language')}
        />
        <Row
          hasChevron
          icon="notifications"
          title={t('notifications.settings')}
          onPress={() => navigation.navigate('NotificationSettings')}
        />
      </RowGroup>
      <RowGroup>
        <Row
          hasChevron
          icon="lock-closed"
          title={t('profile.change_password')}
          onPress={() => setSheet('password')}
        />
        <Row
          hasChevron
          icon="phone-portrait"
          title={t('profile.devices')}
          onPress={() => navigation.navigate('Devices')}
        />
        <Row
          hasChevron
          icon="eye"
          title={t('profile.privacy')}
          onPress={() => navigation.navigate('Privacy')}
        />
        <Row
          icon="download"
          title={t('profile.download')}
          onPress={() => openExport(exportMyData, {}, 'bellwether-my-data.json')}
        />
      </RowGroup>
      <SignOutButton />
      <Button kind="danger" label={t('profile.delete')} onPress={() => setSheet('deletion')} />

      {sheet === 'name' && <NameSheet onClose={close} />}
      {sheet === 'password' && <PasswordSheet onClose={close} />}
      {sheet === 'deletion' && <DeletionSheet onClose={close} />}
      {sheet === 'language' && (
        <OptionSheet
          title={t('profile.language')}
          options={LANGUAGES.map((value) => ({ value, label: t(`profile.languages.${value}`) }))}
          value={language ?? 'device'}
          onChoose={(chosen) => update.run({ language: chosen === 'device' ? null : chosen })}
          onClose={close}
        />
      )}
    </Screen>
  );
}
