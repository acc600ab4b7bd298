import { shiftMonth } from '@bellwether/contract/days';
import { createGoal, deleteGoal, listGoals, updateGoal } from '@bellwether/contract/goals/routes';
import { NewGoal, type Goal, type GoalMetric } from '@bellwether/contract/goals/schemas';
import type { Location } from '@bellwether/contract/locations/schemas';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmButton } from '@/components/ui/confirm';
import { ChoiceField } from '@/components/ui/fields/choice-field';
import { Field } from '@/components/ui/fields/field';
import { NumberField } from '@/components/ui/fields/number-field';
import { SwitchField } from '@/components/ui/fields/switch-field';
import { FormSheet } from '@/components/ui/form-sheet';
import { Row, RowGroup } from '@/components/ui/row';
import { useFormat } from '@/hooks/use-format';
import { useRead } from '@/hooks/use-read';
import { useSchemaForm } from '@/hooks/use-schema-form';
import { useWrite } from '@/hooks/use-write';
import { capitalize } from '@/src/utils/format';
import { formatMetric } from './goal-progress';

interface Props {
  location: Location;
  month: string;
  /** The metrics that have no goal this month. */
  openMetrics: GoalMetric[];
  goal?: Goal;
  onClose: () => void;
}

function RepeatLastMonth({ location, month, openMetrics, onClose }: Props): ReactElement | null {
  const { t } = useTranslation();
  const format = useFormat();
  const create = useWrite(createGoal);
  const lastMonth =
    useRead(listGoals, { locationId: location.id, month: shiftMonth(month, -1) }).data?.items ?? [];
  const offers = lastMonth.filter(({ metric }) => openMetrics.includes(metric));
  if (offers.length === 0) return null;
  return (
    <Field label={t('goals.repeat')}>
      <RowGroup>
        {offers.map(({ locationId, metric, target, rollover, remaining }) => (
          <Row
            key={metric}
            icon="repeat"
            title={`${t(`goals.metrics.${metric}`)}: ${formatMetric(format, metric, target, location.currency)}`}
            detail={
              rollover && remaining > 0
                ? t('goals.will_carry', {
                    amount: formatMetric(format, metric, remaining, location.currency),
                  })
                : t('goals.nothing_carries')
            }
            onPress={() => create.run({ locationId, month, metric, target, rollover }, onClose)}
          />
        ))}
      </RowGroup>
    </Field>
  );
}

export function GoalSheet(props: Props): ReactElement {
  const { location, month, openMetrics, goal, onClose } = props;
  const { t } = useTranslation();
  const format = useFormat();
  const create = useWrite(createGoal);
  const update = useWrite(updateGoal);
  const remove = useWrite(deleteGoal);
  const form = useSchemaForm({
    schema: NewGoal,
    defaults: goal ?? { locationId: location.id, month, metric: openMetrics[0], rollover: false },
    save: (values) => (goal ? update.send({ ...values, id: goal.id }) : create.send(values)).then(onClose),
  });
  return (
    <FormSheet
      form={form}
      title={goal ? t(`goals.metrics.${goal.metric}`) : t('goals.set')}
      subtitle={`${location.name} · ${capitalize(format.month(month))}`}
      onClose={onClose}
    >
      {!goal && <RepeatLastMonth {...props} />}
      {!goal && (
        <ChoiceField
          label={t('goals.metric')}
          options={openMetrics.map((value) => ({ value, label: t(`goals.metrics.${value}`) }))}
          {...form.field('metric')}
        />
      )}
      <NumberField label={t('goals.target')} {...form.field('target')} />
      <SwitchField label={t('goals.rollover')} hint={t('goals.rollover_hint')} {...form.field('rollover')} />
      {goal && (
        <ConfirmButton
          label={t('goals.remove')}
          title={t('goals.remove_title')}
          message={t('goals.remove_message')}
          onConfirm={() => remove.run({ id: goal.id }, onClose)}
        />
      )}
    </FormSheet>
  );
}
