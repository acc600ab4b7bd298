import type { ImportSummary } from '@bellwether/contract/sources/imports';
import { getImport, listImports } from '@bellwether/contract/sources/routes';
import { awaitsAnswer } from '@bellwether/contract/sources/rules';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Icon } from '@/components/ui/icon';
import { Loaded } from '@/components/ui/loaded';
import { ShowMore } from '@/components/ui/paged-list';
import { Row, RowGroup } from '@/components/ui/row';
import { Section } from '@/components/ui/screen';
import { Sheet, type SheetProps } from '@/components/ui/sheet';
import { Text } from '@/components/ui/text';
import { useFormat } from '@/hooks/use-format';
import { usePages, useRead, type Pages } from '@/hooks/use-read';
import { useSheet } from '@/hooks/use-sheet';
import { describeProblem } from '@/src/i18n';
import { ImportFigures } from './import-figures';
import { SkippedRows } from './skipped-rows';
import { describeRows, joinWords } from './source-words';

export function ImportSheet({ id, ...sheet }: SheetProps & { id: string }): ReactElement {
  const query = useRead(getImport, { id });
  return (
    <Sheet {...sheet}>
      <Loaded query={query}>
        {(result) => (
          <>
            <ImportFigures result={result} />
            <SkippedRows result={result} />
          </>
        )}
      </Loaded>
    </Sheet>
  );
}

function HistoryRow({ entry }: { entry: ImportSummary }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const sheet = useSheet();
  const { id, way, fileName, userName, localTime, problem } = entry;
  const title = `${format.day(localTime.slice(0, 10), { dateStyle: 'medium' })}, ${format.time(localTime.slice(11))}`;
  const detail = joinWords(fileName ?? t(`sources.ways.${way}`), userName);

  if (problem) {
    const tone = awaitsAnswer(problem) ? 'warning' : 'bad';
    return (
      <Row title={title} detail={detail} leading={<Icon name="alert-circle" tone={tone} size={22} />}>
        <Text variant="detail" tone={tone}>
          {describeProblem(problem)}
        </Text>
      </Row>
    );
  }
  return (
    <>
      <Row
        hasChevron
        title={title}
        detail={detail}
        leading={<Icon name="checkmark-circle" tone="good" size={22} />}
        onPress={sheet.open}
      >
        <Text variant="detail">{describeRows(t, entry)}</Text>
      </Row>
      {sheet.isOpen && <ImportSheet id={id} title={title} subtitle={detail} onClose={sheet.close} />}
    </>
  );
}

export function useImportHistory(sourceId: string): Pages<ImportSummary> {
  return usePages(listImports, { id: sourceId, limit: 10 });
}

export function ImportHistory({ sourceId }: { sourceId: string }): ReactElement {
  const { t } = useTranslation();
  const history = useImportHistory(sourceId);
  return (
    <Section title={t('sources.history')}>
      <Loaded query={history}>
        {(entries) =>
          entries.length === 0 ? (
            <Text tone="muted">{t('sources.no_history')}</Text>
          ) : (
            <RowGroup>
              {entries.map((entry) => (
                <HistoryRow key={entry.id} entry={entry} />
              ))}
            </RowGroup>
          )
        }
      </Loaded>
      <ShowMore pages={history} />
    </Section>
  );
}
