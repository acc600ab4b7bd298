import type { Answers, Import, Preview } from '@bellwether/contract/sources/imports';
import type { Mapping } from '@bellwether/contract/sources/mapping';
import { importFile, previewFile, previewSync, syncSource } from '@bellwether/contract/sources/routes';
import { MAX_EXPORT_BYTES, MAX_EXPORT_MB } from '@bellwether/contract/sources/rules';
import type { FeedWay, Source } from '@bellwether/contract/sources/schemas';
import {
  keepPreviousData,
  useMutation,
  useQuery,
  useQueryClient,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useId } from 'react';
import { ApiError } from '@/src/api/api-error';
import { refreshQueries } from '@/src/api/refresh-queries';
import { sizeOf } from '@/src/services/device-files';
import type { PickedFile } from '@/src/services/media';
import { toUploadForm } from '@/src/services/server-media';
import { useServices } from './use-services';

/** Longer than the server lets a pull take. */
const PULL_OPTIONS = { timeoutMs: 12 * 60_000 };

/** A file on this device, the source's pull, or the pushed file that waits for an answer. */
export type ExportOrigin = PickedFile | FeedWay;

interface ImportRequest {
  sourceId: string;
  origin: ExportOrigin;
  answers?: Answers;
  onProgress?: (sentShare: number) => void;
}

export function toExportForm(file: PickedFile, answers: Answers = {}): FormData {
  if (sizeOf(file) > MAX_EXPORT_BYTES)
    throw new ApiError(413, { code: 'file_too_large', values: { megabytes: MAX_EXPORT_MB } });
  return toUploadForm(file, { answers: JSON.stringify(answers) });
}

export function useImport(): UseMutationResult<Import, Error, ImportRequest> {
  const { api } = useServices();
  const client = useQueryClient();
  return useMutation({
    mutationFn: ({ sourceId: id, origin, answers, onProgress }) =>
      typeof origin === 'string'
        ? api.call(syncSource, { ...answers, id, way: origin }, PULL_OPTIONS)
        : api.call(importFile, { id }, { body: toExportForm(origin, answers), onProgress }),
    onSettled: () => void refreshQueries(client),
  });
}

/** What importing would do. The last preview stays in view while the one for a new mapping is made. */
export function usePreview(
  { id, isComplete }: Source,
  origin: ExportOrigin,
  mapping: Mapping,
  onProgress: (sentShare: number) => void,
): UseQueryResult<Preview> {
  const { api } = useServices();
  return useQuery({
    queryKey: ['preview', useId(), id, isComplete, mapping],
    queryFn: () =>
      typeof origin === 'string'
        ? api.call(previewSync, { id, mapping, way: origin }, PULL_OPTIONS)
        : api.call(previewFile, { id }, { body: toExportForm(origin, { mapping }), onProgress }),
    placeholderData: keepPreviousData,
    staleTime: Infinity,
    gcTime: 0,
    retry: false,
    meta: { isTransient: true },
  });
}
