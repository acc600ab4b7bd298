import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen, Section } from '@/components/ui/screen';
import { Text } from '@/components/ui/text';

const TOPICS = ['where', 'what', 'who', 'device', 'deletion'] as const;

export default function PrivacyScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen title={t('profile.privacy')}>
      {TOPICS.map((topic) => (
        <Section key={topic} title={t(`profile.policy.${topic}.title`)}>
          <Text selectable tone="muted">
            {t(`profile.policy.${topic}.text`)}
          </Text>
        </Section>
      ))}
    </Screen>
  );
}
