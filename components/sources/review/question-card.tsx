import type { Field, Question } from '@bellwether/contract/sources/mapping';
import { problemOfAsking } from '@bellwether/contract/sources/rules';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '@/components/ui/card';
import { ChoiceField } from '@/components/ui/fields/choice-field';
import { SelectField } from '@/components/ui/fields/select-field';
import { Icon } from '@/components/ui/icon';
import { Inline, Stack } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';
import { describeProblem } from '@/src/i18n';
import { useMappingChoices, type MappingProps } from './use-mapping-choices';

const IDENTIFIERS: Field[] = ['fullName', 'email', 'memberId'];

type Props = MappingProps & { question: Question };

function Answer({ question, ...mappingProps }: Props): ReactNode {
  const { t } = useTranslation();
  const choices = useMappingChoices(mappingProps);
  const columnOf = (field: Field, hint?: string): ReactElement => (
    <SelectField key={field} label={t(`sources.fields.${field}`)} hint={hint} {...choices.column(field)} />
  );

  switch (question.type) {
    case 'identity':
      return IDENTIFIERS.map((field) => columnOf(field));
    case 'date_order':
      return <ChoiceField label={t('sources.mapping.date_order')} {...choices.dateOrder} />;
    case 'decimal_mark':
      return (
        <ChoiceField
          label={t('sources.mapping.decimal_mark', { column: question.column })}
          {...choices.decimalMark(question.field)}
        />
      );
    case 'status':
      return (
        <ChoiceField
          label={t('sources.mapping.meaning', { value: question.value })}
          {...choices.status(question.key)}
        />
      );
    case 'studio':
      return (
        <SelectField
          label={t('sources.mapping.owner', { value: question.value })}
          hint={t('sources.mapping.wrong_studio_hint')}
          {...choices.studio(question.key)}
          {...(mappingProps.mapping.studios?.[question.key] === undefined && { value: null })}
        />
      );
    case 'studio_column':
      return columnOf(question.field, t('sources.mapping.one_studio_hint'));
    default:
      return columnOf(question.field);
  }
}

export function QuestionCard(props: Props): ReactElement {
  return (
    <Card>
      <Inline>
        <Icon name="help-circle" tone="warning" size={22} />
        <Stack grow>
          <Text variant="row">{describeProblem(problemOfAsking(props.question))}</Text>
        </Stack>
      </Inline>
      <Answer {...props} />
    </Card>
  );
}
