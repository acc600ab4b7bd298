import { getSource, removeSource } from '@bellwether/contract/sources/routes';
import { awaitsAnswer } from '@bellwether/contract/sources/rules';
import type { Source } from '@bellwether/contract/sources/schemas';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/ui/banner';
import { Button } from '@/components/ui/button';
import { ConfirmButton } from '@/components/ui/confirm';
import { Loaded } from '@/components/ui/loaded';
import { Screen } from '@/components/ui/screen';
import { Inline } from '@/components/ui/stack';
import { useImport, type ExportOrigin } from '@/hooks/use-import';
import { useSelection } from '@/hooks/use-navigation';
import { useRead } from '@/hooks/use-read';
import { useSheet } from '@/hooks/use-sheet';
import { useWrite } from '@/hooks/use-write';
import { problemOfError } from '@/src/api/api-error';
import { describeProblem } from '@/src/i18n';
import { showConfirmation, showFailure } from '@/src/utils/toast';
import { ImportHistory, useImportHistory } from './import-history';
import { ImportProgress } from './import-progress';
import { ReviewSheet } from './review/review-sheet';
import { SourceSheet } from './source-sheet';
import { describeKind } from './source-words';
import { WaysIn } from './ways-in';

function SourcePane({ source }: { source: Source }): ReactElement {
  const { t } = useTranslation();
  const { id, name, problem, problemWay } = source;
  const { deselect } = useSelection('Source');
  const [reviewed, setReviewed] = useState<ExportOrigin>();
  const sync = useImport();
  const remove = useWrite(removeSource);
  const editor = useSheet();

  function handleImported(): void {
    setReviewed(undefined);
    showConfirmation(t('sources.up_to_date'));
  }

  function handleSync(): void {
    if (!source.lastImportAt) return setReviewed('pull');
    sync.mutate(
      { sourceId: id, origin: 'pull' },
      {
        onSuccess: handleImported,
        onError: (error) => (awaitsAnswer(problemOfError(error)) ? setReviewed('pull') : showFailure(error)),
      },
    );
  }

  const syncButton = (
    <Button icon="sync" label={t('sources.sync_now')} isBusy={sync.isPending} onPress={handleSync} />
  );
  return (
    <Screen
      title={name}
      subtitle={describeKind(t, source, true)}
      footer={
        source.isPulled && (
          <>
            {sync.isPending && <ImportProgress sourceId={id} />}
            {syncButton}
          </>
        )
      }
    >
      {problem &&
        problemWay &&
        (awaitsAnswer(problem) ? (
          <Banner
            tone="warning"
            icon="help-circle"
            message={t(`sources.${problemWay}.waits`)}
            detail={describeProblem(problem)}
            action={{ label: t('sources.review.open'), onPress: () => setReviewed(problemWay) }}
          />
        ) : (
          <Banner
            tone="bad"
            icon="alert-circle"
            message={t(`sources.${problemWay}.failed`)}
            detail={describeProblem(problem)}
          />
        ))}
      <WaysIn source={source} onReview={setReviewed} />
      <Inline>
        <Button grow kind="secondary" icon="create-outline" label={t('common.edit')} onPress={editor.open} />
        <ConfirmButton
          grow
          icon="trash-outline"
          label={t('sources.remove')}
          title={t('sources.remove_title', { name })}
          message={t(source.kind === 'sales' ? 'sources.remove_sales' : 'sources.remove_people')}
          isBusy={remove.isPending}
          onConfirm={() => remove.run({ id }, deselect)}
        />
      </Inline>
      <ImportHistory sourceId={id} />
      {editor.isOpen && <SourceSheet source={source} onClose={editor.close} />}
      {reviewed && (
        <ReviewSheet
          source={source}
          origin={reviewed}
          onImported={handleImported}
          onClose={() => setReviewed(undefined)}
        />
      )}
    </Screen>
  );
}

export function SourceDetail({ id }: { id: string }): ReactElement {
  // Its history is fetched beside it rather than after it.
  useImportHistory(id);
  return (
    <Loaded query={useRead(getSource, { id })} isInset>
      {(source) => <SourcePane source={source} />}
    </Loaded>
  );
}
