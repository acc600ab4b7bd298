import type { ImportSummary } from '@bellwether/contract/sources/imports';
import type { Source } from '@bellwether/contract/sources/schemas';
import type { TFunction } from 'i18next';

export function joinWords(...parts: (string | false | null | undefined)[]): string {
  return parts.filter(Boolean).join(' · ');
}

export function describeKind(
  t: TFunction,
  { kind, isComplete, locationName }: Source,
  withLocation: boolean,
): string {
  return joinWords(
    kind === 'members'
      ? t(isComplete ? 'sources.complete_list' : 'sources.partial_list')
      : t(`sources.kinds.${kind}`),
    withLocation && (locationName ?? t('sources.all_locations')),
  );
}

export function describeRows(
  t: TFunction,
  { rowCount, skippedCount }: Pick<ImportSummary, 'rowCount' | 'skippedCount'>,
): string {
  return joinWords(
    t('sources.rows', { count: rowCount }),
    skippedCount > 0 && t('sources.skipped_count', { count: skippedCount }),
  );
}
