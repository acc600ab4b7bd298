import { joinThread, readThread } from '@bellwether/contract/chat/events';
import {
  focusManager,
  useMutation,
  useQuery,
  useQueryClient,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useEffect, useSyncExternalStore } from 'react';
import {
  catchUpTo,
  fetchOlder,
  fetchTranscript,
  firstSeqOf,
  transcriptKey,
  trimTranscript,
  type Transcript,
} from '@/src/api/transcripts';
import type { Realtime } from '@/src/services/realtime';
import { useReadingStore } from '@/src/store/reading';
import { useIsOnScreen } from './use-is-on-screen';
import { useServices } from './use-services';

/** Tries now and after each reconnection, so a failure needs no handling of its own. */
function whenConnected(realtime: Realtime, attempt: () => Promise<unknown>): () => void {
  const run = (): void => void Promise.allSettled([attempt()]);
  run();
  return realtime.on('connected', run);
}

export function useTranscript(threadId: string): UseQueryResult<Transcript> {
  const { api, realtime } = useServices();
  const client = useQueryClient();
  const isOnScreen = useIsOnScreen();

  useEffect(() => {
    if (!isOnScreen) return;
    return whenConnected(realtime, async () =>
      catchUpTo(client, threadId, (await realtime.emit(joinThread, { threadId })).revision),
    );
  }, [client, isOnScreen, realtime, threadId]);
  useEffect(() => () => void trimTranscript(client, threadId), [client, threadId]);

  return useQuery({
    queryKey: transcriptKey(threadId),
    queryFn: () => fetchTranscript(api, client, threadId),
    subscribed: isOnScreen,
    // No topic refreshes it, since the socket brings the messages themselves. A reconnection does.
    meta: { topics: [] },
  });
}

interface OlderMessages {
  exist: boolean;
  isLoading: boolean;
  load: () => void;
}

export function useOlderMessages(threadId: string, transcript: Transcript): OlderMessages {
  const { api } = useServices();
  const client = useQueryClient();
  const { mutate, isPending } = useMutation({
    mutationFn: () => fetchOlder(api, client, threadId, transcript),
  });
  const exist = firstSeqOf(transcript) > 1;
  return { exist, isLoading: isPending, load: () => exist && !isPending && mutate() };
}

const subscribeToFocus = (onChange: () => void): (() => void) => focusManager.subscribe(onChange);

/** While a thread is before the user's eyes, its messages count as read and raise no alert. */
export function useReadReceipts(threadId: string, seq: number | undefined): void {
  const { realtime } = useServices();
  const isAppInFront = useSyncExternalStore(subscribeToFocus, () => focusManager.isFocused());
  const isReading = useIsOnScreen() && isAppInFront;

  useEffect(() => {
    if (!isReading) return;
    useReadingStore.setState({ threadId });
    return () => useReadingStore.setState({ threadId: null });
  }, [isReading, threadId]);

  useEffect(() => {
    if (isReading && seq) return whenConnected(realtime, () => realtime.emit(readThread, { threadId, seq }));
  }, [isReading, realtime, seq, threadId]);
}
