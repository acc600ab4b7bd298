import { listConcerns } from '@bellwether/contract/attention/routes';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Icon } from '@/components/ui/icon';
import { Loaded } from '@/components/ui/loaded';
import { Row, RowGroup } from '@/components/ui/row';
import { Section } from '@/components/ui/screen';
import { useRead } from '@/hooks/use-read';
import { ConcernRow } from './concern-row';

/** Shifts draw near and requests grow old by the clock alone, which nothing announces. */
const CLOCK_WATCH = { refetchInterval: 15 * 60_000 };

export function NeedsAttention({ locationId }: { locationId?: string }): ReactElement {
  const { t } = useTranslation();
  const concerns = useRead(listConcerns, { locationId }, CLOCK_WATCH);
  return (
    <Section title={t('attention.title')}>
      <Loaded query={concerns}>
        {({ items }) => (
          <RowGroup>
            {items.map((concern) => (
              <ConcernRow key={concern.kind} concern={concern} rule={t(`attention.rules.${concern.kind}`)} />
            ))}
            {items.length === 0 && (
              <Row
                title={t('attention.all_clear')}
                leading={<Icon name="checkmark-circle" tone="good" size={22} />}
              />
            )}
          </RowGroup>
        )}
      </Loaded>
    </Section>
  );
}
