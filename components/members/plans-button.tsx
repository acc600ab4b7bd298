import type { Location } from '@bellwether/contract/locations/schemas';
import { listPlans, savePlan } from '@bellwether/contract/members/routes';
import { BillingPeriod, type Plan } from '@bellwether/contract/members/schemas';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { SelectField } from '@/components/ui/fields/select-field';
import { Loaded } from '@/components/ui/loaded';
import { Sheet } from '@/components/ui/sheet';
import { useFormat } from '@/hooks/use-format';
import { useCan } from '@/hooks/use-me';
import { useRead } from '@/hooks/use-read';
import { useSheet } from '@/hooks/use-sheet';
import { useWrite } from '@/hooks/use-write';

function PlanField({
  plan: { members, usualDues, ...plan },
  currency,
}: {
  plan: Plan;
  currency: string;
}): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const save = useWrite(savePlan);
  const facts = [
    t('members.plans.members', { count: members }),
    usualDues !== null && t('members.plans.usual_dues', { amount: format.money(usualDues, currency) }),
  ];
  return (
    <SelectField
      label={plan.name}
      hint={facts.filter(Boolean).join(' · ')}
      options={BillingPeriod.options.map((value) => ({
        value,
        label: t(`members.billing_periods.${value}`),
      }))}
      value={plan.billingPeriod}
      onChange={(billingPeriod) => save.run({ ...plan, billingPeriod })}
      onClear={plan.billingPeriod !== null && (() => save.run({ ...plan, billingPeriod: null }))}
    />
  );
}

function PlansSheet({ location, onClose }: { location: Location; onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const plans = useRead(listPlans, { locationId: location.id });
  return (
    <Sheet title={t('members.plans.title')} subtitle={t('members.plans.why')} onClose={onClose}>
      <Loaded query={plans}>
        {({ items }) =>
          items.length === 0 ? (
            <EmptyState
              icon="pricetags-outline"
              title={t('members.plans.none')}
              message={t('members.plans.none_message')}
            />
          ) : (
            items.map((plan) => <PlanField key={plan.name} plan={plan} currency={location.currency} />)
          )
        }
      </Loaded>
    </Sheet>
  );
}

/** Opens the plans' billing periods, for those who may set them. An open sheet outlasts `isHidden`. */
export function PlansButton({
  location,
  isHidden,
}: {
  location: Location;
  isHidden?: boolean;
}): ReactElement {
  const { t } = useTranslation();
  const maySet = useCan('sources.import', location.id);
  const sheet = useSheet();
  return (
    <>
      {maySet && !isHidden && (
        <Button kind="quiet" icon="pricetags-outline" label={t('members.plans.open')} onPress={sheet.open} />
      )}
      {sheet.isOpen && <PlansSheet location={location} onClose={sheet.close} />}
    </>
  );
}
