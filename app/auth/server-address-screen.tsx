import { getHealth } from '@bellwether/contract/system/routes';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import * as z from 'zod';
import { WelcomeFrame } from '@/components/auth/welcome-frame';
import { TextField } from '@/components/ui/fields/text-field';
import { useSchemaForm } from '@/hooks/use-schema-form';
import { useServices } from '@/hooks/use-services';
import { ServerAddress, useServerAddressStore } from '@/src/store/server-address';

const AddressForm = z.object({ address: ServerAddress });

export default function ServerAddressScreen(): ReactElement {
  const { t } = useTranslation();
  const { api } = useServices();
  const form = useSchemaForm({
    schema: AddressForm,
    defaults: { address: '' },
    failureField: 'address',
    async save({ address }) {
      await api.call(getHealth, {}, { serverAddress: address });
      useServerAddressStore.setState({ address });
    },
  });
  return (
    <WelcomeFrame
      form={form}
      title={t('common.app_name')}
      message={t('auth.server_message')}
      submitLabel={t('auth.connect')}
    >
      <TextField
        label={t('auth.server_address')}
        hint={t('auth.server_hint')}
        inputMode="url"
        autoCapitalize="none"
        autoCorrect={false}
        {...form.field('address')}
      />
    </WelcomeFrame>
  );
}
