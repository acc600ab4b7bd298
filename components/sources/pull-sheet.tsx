import { PagingStyle } from '@bellwether/contract/sources/mapping';
import { updateSource } from '@bellwether/contract/sources/routes';
import { MAX_SECRET_HEADERS, PullSettings, type Source } from '@bellwether/contract/sources/schemas';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/button';
import { ConfirmButton } from '@/components/ui/confirm';
import { ChoiceField } from '@/components/ui/fields/choice-field';
import { TextField } from '@/components/ui/fields/text-field';
import { FormSheet } from '@/components/ui/form-sheet';
import { IconButton } from '@/components/ui/icon-button';
import { Inline } from '@/components/ui/stack';
import { useSchemaForm } from '@/hooks/use-schema-form';
import { useWrite } from '@/hooks/use-write';

interface Props {
  source: Source;
  onSaved: () => void;
  onClose: () => void;
}

const VERBATIM = { autoCapitalize: 'none', autoCorrect: false, autoComplete: 'off' } as const;
const USUAL_PARAMETER: Partial<Record<PagingStyle, string>> = {
  page: 'page',
  offset: 'offset',
  cursor: 'cursor',
};
const USUAL_FIELD: Partial<Record<PagingStyle, string>> = {
  cursor: 'meta.next_cursor',
  next_link: 'links.next',
};

export function PullSheet({ source, onSaved, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const update = useWrite(updateSource);
  const form = useSchemaForm({
    schema: PullSettings,
    defaults: {
      url: source.url ?? '',
      paging: source.paging,
      headers: source.headerNames.map((name) => ({ name, value: '' })),
    },
    async save(settings) {
      await update.send({ ...settings, id: source.id });
      onClose();
      onSaved();
    },
  });
  const headers = form.field('headers');
  const paging = form.field('paging');
  const { style } = paging.value;

  return (
    <FormSheet
      form={form}
      title={t('sources.pull.title')}
      subtitle={source.name}
      submitLabel={t('sources.pull.save')}
      onClose={onClose}
    >
      <TextField
        label={t('sources.pull.url')}
        hint={t('sources.pull.url_hint')}
        placeholder="https://"
        inputMode="url"
        {...VERBATIM}
        {...form.field('url')}
      />
      {headers.value.map(({ name }, index) => (
        <Inline key={index}>
          <TextField
            grow
            label={t('sources.pull.header_name')}
            placeholder="Authorization"
            {...VERBATIM}
            {...form.field(`headers.${index}.name`)}
          />
          <TextField
            grow
            secureTextEntry
            label={t('sources.pull.header_value')}
            placeholder={source.headerNames.includes(name) ? t('sources.pull.header_kept') : undefined}
            {...VERBATIM}
            autoComplete="new-password"
            {...form.field(`headers.${index}.value`)}
          />
          <IconButton
            icon="close-circle"
            tone="muted"
            label={t('sources.pull.remove_header', { name })}
            onPress={() => headers.onChange(headers.value.filter((_header, other) => other !== index))}
          />
        </Inline>
      ))}
      {headers.value.length < MAX_SECRET_HEADERS && (
        <Button
          kind="secondary"
          icon="key-outline"
          label={t('sources.pull.add_header')}
          onPress={() => headers.onChange([...headers.value, { name: '', value: '' }])}
        />
      )}
      <ChoiceField
        label={t('sources.pull.paging')}
        hint={style === 'auto' ? t('sources.pull.paging_hint') : undefined}
        options={PagingStyle.options.map((value) => ({ value, label: t(`sources.pull.styles.${value}`) }))}
        value={style}
        onChange={(chosen) => paging.onChange({ style: chosen, parameter: '', field: '' })}
      />
      {style in USUAL_PARAMETER && (
        <TextField
          label={t('sources.pull.parameter')}
          placeholder={USUAL_PARAMETER[style]}
          {...VERBATIM}
          {...form.field('paging.parameter')}
        />
      )}
      {style in USUAL_FIELD && (
        <TextField
          label={t('sources.pull.field')}
          placeholder={USUAL_FIELD[style]}
          {...VERBATIM}
          {...form.field('paging.field')}
        />
      )}
      {source.isPulled && (
        <ConfirmButton
          label={t('sources.pull.stop')}
          title={t('sources.pull.stop_title')}
          message={t('sources.pull.stop_message')}
          onConfirm={() => update.run({ id: source.id, url: null }, onClose)}
        />
      )}
    </FormSheet>
  );
}
