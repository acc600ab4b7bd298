import type { Problem } from '@bellwether/contract/errors';
import type { Import } from '@bellwether/contract/sources/imports';
import { SourceKind } from '@bellwether/contract/sources/mapping';
import { createSource, matchSource } from '@bellwether/contract/sources/routes';
import { awaitsAnswer } from '@bellwether/contract/sources/rules';
import type { Source, SourceMatch } from '@bellwether/contract/sources/schemas';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { problemOfError } from '@/src/api/api-error';
import type { PickedFile } from '@/src/services/media';
import { nameSourceAfter } from '@/src/utils/name-source';
import { toExportForm, useImport } from './use-import';
import { useServices } from './use-services';

type UploadState =
  | { step: 'waiting' | 'left_out' }
  | { step: 'working'; sourceId?: string; sentShare: number }
  | { step: 'review'; source: Source; isNew: boolean; finish: (result: Import | null) => void }
  | { step: 'imported'; result: Import }
  | { step: 'failed'; problem: Problem };

export interface Upload {
  file: PickedFile;
  state: UploadState;
}

interface ExportUpload {
  uploads: Upload[];
  start: (files: PickedFile[]) => Promise<void>;
  clear: () => void;
}

/** Members go before their visits, and the complete list before a partial one. */
function turnOf({ kind, looksPartial }: SourceMatch): number {
  return SourceKind.options.indexOf(kind) * 2 + Number(looksPartial);
}

/** Takes each picked file to the source that fits it, stopping at a `review` step where a person is needed. */
export function useExportUpload(locationId: string | undefined): ExportUpload {
  const { t } = useTranslation();
  const { api } = useServices();
  const { mutateAsync: runImport } = useImport();
  const [uploads, setUploads] = useState<Upload[]>([]);

  function show(file: PickedFile, state: UploadState): void {
    setUploads((all) => all.map((upload) => (upload.file === file ? { file, state } : upload)));
  }

  function showSending(file: PickedFile, sourceId?: string): (sentShare: number) => void {
    show(file, { step: 'working', sourceId, sentShare: 0 });
    return (sentShare) =>
      setUploads((all) =>
        // The last report of progress can come after the answer.
        all.map((upload) =>
          upload.file === file && upload.state.step === 'working'
            ? { file, state: { ...upload.state, sentShare } }
            : upload,
        ),
      );
  }

  const failing =
    (file: PickedFile) =>
    (error: unknown): void =>
      show(file, { step: 'failed', problem: problemOfError(error) });

  async function findSource(file: PickedFile): Promise<SourceMatch> {
    const match = await api.call(
      matchSource,
      { locationId },
      { body: toExportForm(file), onProgress: showSending(file) },
    );
    show(file, { step: 'waiting' });
    return match;
  }

  async function bringIn(
    file: PickedFile,
    { source: found, isCertain, kind, looksPartial }: SourceMatch,
  ): Promise<void> {
    const name = nameSourceAfter(file.name) || t(`sources.kinds.${kind}`);
    const source =
      found ??
      (await api.call(createSource, {
        locationId,
        kind,
        name,
        isComplete: looksPartial ? false : undefined,
      }));
    const review = (): Promise<Import | null> =>
      new Promise((finish) => show(file, { step: 'review', source, isNew: !found, finish }));
    const result = await (source.lastImportAt && isCertain
      ? runImport({ sourceId: source.id, origin: file, onProgress: showSending(file, source.id) }).catch(
          (error: Error) => (awaitsAnswer(problemOfError(error)) ? review() : Promise.reject(error)),
        )
      : review());
    show(file, result ? { step: 'imported', result } : { step: 'left_out' });
  }

  async function start(files: PickedFile[]): Promise<void> {
    setUploads(files.map((file) => ({ file, state: { step: 'waiting' } })));
    const matched: { file: PickedFile; match: SourceMatch }[] = [];
    for (const file of files)
      await findSource(file).then((match) => matched.push({ file, match }), failing(file));

    const kindsDone = new Set<SourceKind>();
    for (const { file, match } of matched.sort((a, b) => turnOf(a.match) - turnOf(b.match))) {
      // An earlier file may just have made the source that this one fits.
      const isOutdated = kindsDone.has(match.kind) && !match.source?.lastImportAt;
      await Promise.resolve(isOutdated ? findSource(file) : match)
        .then((current) => bringIn(file, current))
        .catch(failing(file));
      kindsDone.add(match.kind);
    }
  }

  return { uploads, start, clear: () => setUploads([]) };
}
