import { requestReset } from '@bellwether/contract/auth/routes';
import { ResetRequest } from '@bellwether/contract/auth/schemas';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/button';
import { FormSheet } from '@/components/ui/form-sheet';
import { Sheet } from '@/components/ui/sheet';
import { Text } from '@/components/ui/text';
import { useSchemaForm } from '@/hooks/use-schema-form';
import { useServices } from '@/hooks/use-services';
import { EmailField } from './credential-fields';

export function ForgotPasswordSheet({
  email,
  onClose,
}: {
  email: string;
  onClose: () => void;
}): ReactElement {
  const { t } = useTranslation();
  const { api } = useServices();
  const [sentTo, setSentTo] = useState<string>();
  const form = useSchemaForm({
    schema: ResetRequest,
    defaults: { email },
    failureField: 'email',
    async save(request) {
      await api.call(requestReset, request);
      setSentTo(request.email);
    },
  });

  if (sentTo) {
    return (
      <Sheet
        title={t('auth.check_mail')}
        onClose={onClose}
        footer={<Button label={t('common.done')} onPress={onClose} />}
      >
        <Text tone="muted">{t('auth.reset_sent', { email: sentTo })}</Text>
      </Sheet>
    );
  }
  return (
    <FormSheet form={form} title={t('auth.reset_title')} submitLabel={t('auth.send_link')} onClose={onClose}>
      <EmailField autoFocus {...form.field('email')} />
    </FormSheet>
  );
}
