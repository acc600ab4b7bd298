import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, StyleSheet } from 'react-native';
import { KeyboardAwareScrollView } from '@/components/ui/keyboard';
import { SafeAreaView } from 'react-native-safe-area-context';
import mark from '@/assets/images/splash-icon.png';
import { Button } from '@/components/ui/button';
import { SubmitContext } from '@/components/ui/fields/text-field';
import { Stack } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';
import type { Submittable } from '@/hooks/use-schema-form';
import { space } from '@/src/theme';

interface Props {
  title: string;
  message: string;
  form: Submittable;
  submitLabel: string;
  children: ReactNode;
  /** Other ways on, under the main button. */
  links?: ReactNode;
}

/** The form that every signed-out screen is. */
export function WelcomeFrame({ title, message, form, submitLabel, children, links }: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <SafeAreaView role="main" style={styles.page}>
      <KeyboardAwareScrollView
        bottomOffset={96}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.centred}
      >
        <Stack gap="base" style={styles.column}>
          <Image source={mark} accessibilityLabel={t('common.app_name')} style={styles.mark} />
          <Stack gap="hair">
            <Text role="heading" variant="title" style={styles.words}>
              {title}
            </Text>
            <Text tone="muted" style={styles.words}>
              {message}
            </Text>
          </Stack>
          <SubmitContext value={form.submit}>{children}</SubmitContext>
          <Button label={submitLabel} isBusy={form.isSaving} onPress={form.submit} />
          <Stack>{links}</Stack>
        </Stack>
      </KeyboardAwareScrollView>
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1 },
  centred: { flexGrow: 1, justifyContent: 'center' },
  column: { width: '100%', maxWidth: 420, alignSelf: 'center', padding: space.loose },
  mark: { width: 72, height: 72, alignSelf: 'center' },
  words: { textAlign: 'center' },
});
