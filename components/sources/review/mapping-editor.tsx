import { AMOUNT_FIELDS, FIELDS_OF } from '@bellwether/contract/sources/rules';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/button';
import { OptionSheet } from '@/components/ui/option-list';
import { Row, RowGroup } from '@/components/ui/row';
import { Section } from '@/components/ui/screen';
import { Text } from '@/components/ui/text';
import { useSheet } from '@/hooks/use-sheet';
import { useMappingChoices, type Choice, type MappingProps } from './use-mapping-choices';

const VALUES_AT_FIRST = 12;

function ChoiceRow<Value extends string>({
  title,
  note,
  options,
  value,
  onChange,
}: Choice<Value> & { title: string; note?: string }): ReactElement {
  const { t } = useTranslation();
  const sheet = useSheet();
  const chosen = options.find((option) => option.value === value);
  const aside = note ?? chosen?.detail;
  return (
    <>
      <Row hasChevron title={title} onPress={sheet.open}>
        <Text variant="detail" numberOfLines={2}>
          <Text variant="detail" tone={chosen ? 'accent' : 'muted'}>
            {chosen?.label ?? t('common.choose')}
          </Text>
          {aside ? ` · ${aside}` : null}
        </Text>
      </Row>
      {sheet.isOpen && (
        <OptionSheet
          title={title}
          options={options}
          value={value}
          onChoose={onChange}
          onClose={sheet.close}
        />
      )}
    </>
  );
}

function ChoiceSection({
  title,
  rows,
  atFirst = VALUES_AT_FIRST,
}: {
  title: string;
  rows: ReactElement[];
  atFirst?: number;
}): ReactNode {
  const { t } = useTranslation();
  const [isExpanded, setIsExpanded] = useState(false);
  const shown = isExpanded || atFirst === 0 ? rows : rows.slice(0, atFirst);
  return (
    rows.length > 0 && (
      <Section title={title}>
        <RowGroup>{shown}</RowGroup>
        {shown.length < rows.length && (
          <Button kind="quiet" label={t('common.show_more')} onPress={() => setIsExpanded(true)} />
        )}
      </Section>
    )
  );
}

/** Everything that the reader decided, each open to change. */
export function MappingEditor(props: MappingProps): ReactElement {
  const { t } = useTranslation();
  const choices = useMappingChoices(props);
  const {
    source,
    mapping,
    reading: { columns, statuses, studios },
  } = props;
  const found = FIELDS_OF[source.kind].filter((field) => columns[field]);
  const missing = FIELDS_OF[source.kind].filter((field) => !columns[field]);
  const describeValue = ({
    value,
    rows,
  }: {
    value: string;
    rows: number;
  }): { title: string; note: string } => ({
    title: value || t('sources.mapping.blank'),
    note: t('sources.rows', { count: rows }),
  });

  const notation = AMOUNT_FIELDS.filter((field) => columns[field] && mapping.decimalMarks?.[field]).map(
    (field) => (
      <ChoiceRow
        key={field}
        title={t('sources.mapping.decimal_mark', { column: columns[field] })}
        {...choices.decimalMark(field)}
      />
    ),
  );
  if (mapping.dateOrder)
    notation.unshift(
      <ChoiceRow key="dates" title={t('sources.mapping.date_order')} {...choices.dateOrder} />,
    );

  return (
    <>
      <ChoiceSection
        title={t('sources.mapping.studios')}
        rows={studios.map((studio) => (
          <ChoiceRow key={studio.key} {...describeValue(studio)} {...choices.studio(studio.key)} />
        ))}
      />
      <ChoiceSection
        title={t('sources.mapping.columns')}
        atFirst={found.length}
        rows={[...found, ...missing].map((field) => (
          <ChoiceRow key={field} title={t(`sources.fields.${field}`)} {...choices.column(field)} />
        ))}
      />
      <ChoiceSection
        title={t('sources.mapping.statuses')}
        rows={statuses.map((status) => (
          <ChoiceRow key={status.key} {...describeValue(status)} {...choices.status(status.key)} />
        ))}
      />
      <ChoiceSection title={t('sources.mapping.notation')} rows={notation} />
    </>
  );
}
