import type { Import } from '@bellwether/contract/sources/imports';
import { SourceKind } from '@bellwether/contract/sources/mapping';
import { createSource, listSources, removeSource, updateSource } from '@bellwether/contract/sources/routes';
import type { Source } from '@bellwether/contract/sources/schemas';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { SelectField } from '@/components/ui/fields/select-field';
import { SwitchField } from '@/components/ui/fields/switch-field';
import { usePages } from '@/hooks/use-read';
import { useWrite } from '@/hooks/use-write';
import type { PickedFile } from '@/src/services/media';
import { nameSourceAfter } from '@/src/utils/name-source';
import { describeKind } from '../source-words';
import { ReviewSheet } from './review-sheet';

interface Props {
  file: PickedFile;
  source: Source;
  /** The source was made for this file, and goes again if the file doesn't go into it. */
  isNew: boolean;
  finish: (result: Import | null) => void;
}

/** The preview of a picked file, which can also be sent to another source than the one suggested. */
export function FileReview({ file, finish, ...suggested }: Props): ReactElement {
  const { t } = useTranslation();
  const [{ source, isNew }, setTarget] = useState(suggested);
  const { id, locationId } = source;
  const sources = usePages(listSources, { locationId: locationId ?? undefined, limit: 200 }).data ?? [];
  const others = sources.filter((other) => other.locationId === locationId && other.id !== id);
  const create = useWrite(createSource);
  const update = useWrite(updateSource);
  const remove = useWrite(removeSource);

  function leaveSource(): void {
    if (isNew) remove.run({ id, onlyIfUnused: true });
  }

  function moveTo(target: typeof suggested): void {
    leaveSource();
    setTarget(target);
  }

  function handleChoose(choice: string): void {
    const existing = others.find((other) => other.id === choice);
    const kind = SourceKind.safeParse(choice).data;
    if (existing) moveTo({ source: existing, isNew: false });
    if (!kind || (isNew && kind === source.kind)) return;
    create.run({ locationId, kind, name: nameSourceAfter(file.name) || t(`sources.kinds.${kind}`) }, (made) =>
      moveTo({ source: made, isNew: true }),
    );
  }

  function handleClose(): void {
    leaveSource();
    finish(null);
  }

  return (
    <ReviewSheet key={id} source={source} origin={file} onImported={finish} onClose={handleClose}>
      <SelectField
        label={t('sources.review.goes_to')}
        options={[
          ...(isNew ? others : [source, ...others]).map((each) => ({
            value: each.id,
            label: each.name,
            detail: describeKind(t, each, false),
          })),
          ...SourceKind.options.map((kind) => ({ value: kind, label: t(`sources.review.new_${kind}`) })),
        ]}
        value={isNew ? source.kind : id}
        onChange={handleChoose}
      />
      {source.kind === 'members' && !source.lastImportAt && (
        <SwitchField
          label={t('sources.is_complete')}
          hint={t('sources.is_complete_hint')}
          value={source.isComplete}
          onChange={(isComplete) =>
            update.run({ id, isComplete }, (saved) => setTarget({ source: saved, isNew }))
          }
        />
      )}
    </ReviewSheet>
  );
}
