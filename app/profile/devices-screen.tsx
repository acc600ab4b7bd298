import { listDevices, signOutDevice } from '@bellwether/contract/profile/routes';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge } from '@/components/ui/badge';
import { ConfirmButton } from '@/components/ui/confirm';
import { PagedList } from '@/components/ui/paged-list';
import { Row } from '@/components/ui/row';
import { ListScreen } from '@/components/ui/screen';
import { useFormat } from '@/hooks/use-format';
import { usePages } from '@/hooks/use-read';
import { useWrite } from '@/hooks/use-write';

export default function DevicesScreen(): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const devices = usePages(listDevices, {});
  const signOut = useWrite(signOutDevice);
  return (
    <ListScreen title={t('profile.devices')} subtitle={t('profile.devices_detail')}>
      <PagedList
        pages={devices}
        empty={{ icon: 'phone-portrait-outline', title: t('common.no_matches') }}
        renderItem={({ id, browser, system, refreshedAt, isCurrent }) => (
          <Row
            icon={browser ? 'desktop' : 'phone-portrait'}
            title={[browser ?? t('profile.phone_app'), system].filter(Boolean).join(' · ')}
            detail={t('profile.last_active', { when: format.instant(refreshedAt) })}
            trailing={isCurrent && <Badge label={t('profile.this_device')} tone="accent" />}
            actions={
              !isCurrent && (
                <ConfirmButton
                  kind="quiet"
                  label={t('auth.sign_out')}
                  title={t('profile.sign_out_device_title')}
                  message={t('profile.sign_out_device_message')}
                  onConfirm={() => signOut.run({ id })}
                />
              )
            }
          />
        )}
      />
    </ListScreen>
  );
}
