import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { TextField, type TextFieldProps } from '@/components/ui/fields/text-field';

type Props = Omit<TextFieldProps, 'label'> & { label?: string };

export function EmailField(props: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <TextField
      label={t('auth.email')}
      inputMode="email"
      autoComplete="email"
      autoCapitalize="none"
      autoCorrect={false}
      {...props}
    />
  );
}

export function PasswordField(props: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <TextField
      label={t('auth.password')}
      secureTextEntry
      autoComplete="current-password"
      autoCapitalize="none"
      {...props}
    />
  );
}

export function NewPasswordField(props: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <PasswordField
      label={t('auth.new_password')}
      hint={t('auth.new_password_hint')}
      autoComplete="new-password"
      {...props}
    />
  );
}
