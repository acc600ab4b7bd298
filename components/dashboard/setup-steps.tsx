import { getSetup } from '@bellwether/contract/dashboard/routes';
import { Setup } from '@bellwether/contract/dashboard/schemas';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { LocationSheet } from '@/components/locations/location-sheet';
import { Button } from '@/components/ui/button';
import { Icon } from '@/components/ui/icon';
import { Row, RowGroup } from '@/components/ui/row';
import { Section } from '@/components/ui/screen';
import { useNavigation } from '@/hooks/use-navigation';
import { useRead } from '@/hooks/use-read';
import { useSheet } from '@/hooks/use-sheet';
import { useSetupStore } from '@/src/store/setup';

const STEPS = Setup.keyof().options;

/** Leads a new admin through the first steps, and goes once they are done. */
export function SetupSteps(): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { isHidden } = useSetupStore();
  const setup = useRead(getSetup, {}).data;
  const sheet = useSheet();
  const doneCount = STEPS.filter((step) => setup?.[step]).length;
  if (!setup || doneCount === STEPS.length || (isHidden && setup.location)) return null;

  const start: Record<keyof Setup, () => void> = {
    location: sheet.open,
    data: () => navigation.navigate('Sources'),
    team: () => navigation.navigate('People'),
    goal: () => navigation.navigate('Sales', { section: 'goals' }),
  };

  return (
    <Section
      title={t('dashboard.setup.title', { done: doneCount, total: STEPS.length })}
      action={
        setup.data && (
          <Button
            kind="quiet"
            label={t('dashboard.setup.hide')}
            onPress={() => useSetupStore.setState({ isHidden: true })}
          />
        )
      }
    >
      <RowGroup>
        {STEPS.map((step) =>
          setup[step] ? (
            <Row
              key={step}
              title={t(`dashboard.setup.${step}`)}
              leading={<Icon name="checkmark-circle" tone="good" size={22} />}
            />
          ) : (
            <Row
              key={step}
              hasChevron
              icon="ellipse-outline"
              title={t(`dashboard.setup.${step}`)}
              detail={t(`dashboard.setup.${step}_detail`)}
              onPress={start[step]}
            />
          ),
        )}
      </RowGroup>
      {sheet.isOpen && <LocationSheet onClose={sheet.close} />}
    </Section>
  );
}
