import type { Import } from '@bellwether/contract/sources/imports';
import type { Mapping } from '@bellwether/contract/sources/mapping';
import { amendMapping, awaitsAnswer, findUnreadable } from '@bellwether/contract/sources/rules';
import type { Source } from '@bellwether/contract/sources/schemas';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/button';
import { DiscardSheet } from '@/components/ui/confirm';
import { Loaded } from '@/components/ui/loaded';
import { Sheet } from '@/components/ui/sheet';
import { useImport, usePreview, type ExportOrigin } from '@/hooks/use-import';
import { useSheet } from '@/hooks/use-sheet';
import { problemOfError } from '@/src/api/api-error';
import { showFailure } from '@/src/utils/toast';
import { ImportProgress } from '../import-progress';
import { MappingEditor } from './mapping-editor';
import { PreviewOutcome } from './preview-outcome';
import { QuestionCard } from './question-card';

interface Props {
  source: Source;
  origin: ExportOrigin;
  onImported: (result: Import) => void;
  onClose: () => void;
  /** Stand above the preview. */
  children?: ReactNode;
}

/** Shows what an import would do, asks what the reader can't know, and then imports. */
export function ReviewSheet({ source, origin, onImported, onClose, children }: Props): ReactElement {
  const { t } = useTranslation();
  const [savedMapping] = useState(source.mapping ?? {});
  const [mapping, setMapping] = useState(savedMapping);
  const [sentShare, setSentShare] = useState<number>();
  const preview = usePreview(source, origin, mapping, setSentShare);
  const run = useImport();
  const discard = useSheet();
  const { questions = [], warnings = [], result } = preview.data ?? {};
  const isReady = result && !preview.isFetching && !findUnreadable(result);
  const onAnswer = (answer: Mapping): void => setMapping((before) => amendMapping(before, answer));

  function handleFailure(error: unknown): void {
    // The data has changed since the preview, and raises something new.
    if (awaitsAnswer(problemOfError(error))) void preview.refetch();
    showFailure(error);
  }

  function handleImport(): void {
    const answers = { mapping, confirmed: warnings.map(({ type }) => type) };
    run.mutate(
      { sourceId: source.id, origin, answers, onProgress: setSentShare },
      { onSuccess: onImported, onError: handleFailure },
    );
  }

  function handleClose(): void {
    if (run.isPending) return;
    if (mapping === savedMapping) onClose();
    else discard.open();
  }

  const readyLabel = t(warnings.length > 0 ? 'sources.review.import_anyway' : 'sources.review.import');
  return (
    <Sheet
      title={t('sources.review.title')}
      subtitle={typeof origin === 'string' ? source.name : origin.name}
      onClose={handleClose}
      footer={
        <>
          {(preview.isFetching || run.isPending) && (
            <ImportProgress sourceId={source.id} sentShare={sentShare} />
          )}
          <Button
            label={
              questions.length > 0
                ? t('sources.review.answer_first', { count: questions.length })
                : readyLabel
            }
            disabled={!isReady}
            isBusy={run.isPending}
            onPress={handleImport}
          />
        </>
      }
    >
      {children}
      <Loaded query={preview}>
        {(shown) => (
          <>
            {shown.questions.map((question) => (
              <QuestionCard
                key={JSON.stringify(question)}
                question={question}
                source={source}
                reading={shown}
                mapping={mapping}
                onAnswer={onAnswer}
              />
            ))}
            {shown.result && <PreviewOutcome {...shown} result={shown.result} />}
            <MappingEditor source={source} reading={shown} mapping={mapping} onAnswer={onAnswer} />
          </>
        )}
      </Loaded>
      {discard.isOpen && <DiscardSheet onConfirm={onClose} onClose={discard.close} />}
    </Sheet>
  );
}
