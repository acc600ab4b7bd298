import { MAX_ATTACHMENT_BYTES, MEGABYTE, type Attachment } from '@bellwether/contract/files/schemas';
import { toRequest, type Input, type Route } from '@bellwether/contract/route';
import { skipToken, useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { useState } from 'react';
import { ApiError } from '@/src/api/api-error';
import { refreshQueries } from '@/src/api/refresh-queries';
import { handOver, sizeOf } from '@/src/services/device-files';
import type { PickedFile, UploadTarget } from '@/src/services/media';
import { showFailure } from '@/src/utils/toast';
import { useServices } from './use-services';

/** The local address of a picture on the server, once it has been fetched. */
export function useImageUri(url: string | null | undefined): string | undefined {
  const { media } = useServices();
  return useQuery({
    queryKey: ['image', url],
    queryFn: url ? () => media.fetch(url, 'image') : skipToken,
    staleTime: Infinity,
    meta: { isTransient: true },
  }).data;
}

interface Download {
  /** Downloads it in a browser, and hands it to another app on a phone. */
  openFile: (file: { url: string; fileName: string }) => void;
  openExport: <R extends Route>(route: R, input: Input<R>, fileName: string) => void;
  isPending: boolean;
}

export function useDownload(): Download {
  const { media } = useServices();
  const { mutate, isPending } = useMutation({
    mutationFn: async ({ url, fileName }: { url: string; fileName: string }) =>
      handOver(await media.fetch(url, fileName), fileName),
    onError: showFailure,
  });
  return {
    isPending,
    openFile: (file) => mutate(file),
    openExport(route, input, fileName) {
      const { path, query } = toRequest(route, input);
      mutate({ url: `${path}?${new URLSearchParams(query).toString()}`, fileName });
    },
  };
}

interface UploadProgress {
  fileName: string;
  share: number;
}

interface Upload {
  /** Resolves to those that arrived. Each that didn't is explained in a toast. */
  upload: (files: PickedFile[], target: UploadTarget) => Promise<Attachment[]>;
  progress: UploadProgress | null;
}

export function useUpload(): Upload {
  const { media } = useServices();
  const client = useQueryClient();
  const [progress, setProgress] = useState<UploadProgress | null>(null);

  async function uploadOne(file: PickedFile, target: UploadTarget): Promise<Attachment> {
    if (sizeOf(file) > MAX_ATTACHMENT_BYTES)
      throw new ApiError(413, {
        code: 'file_too_large',
        values: { megabytes: MAX_ATTACHMENT_BYTES / MEGABYTE },
      });
    setProgress({ fileName: file.name, share: 0 });
    return media.upload(file, target, (share) => setProgress({ fileName: file.name, share }));
  }

  async function upload(files: PickedFile[], target: UploadTarget): Promise<Attachment[]> {
    const arrived: Attachment[] = [];
    for (const file of files)
      await uploadOne(file, target).then((attachment) => arrived.push(attachment), showFailure);
    await refreshQueries(client, { topics: ['attachment'] });
    setProgress(null);
    return arrived;
  }

  return { upload, progress };
}
