import { listMessages } from '@bellwether/contract/chat/routes';
import type { Message } from '@bellwether/contract/chat/schemas';
import { QueryClient, QueryObserver } from '@tanstack/react-query';
import fc from 'fast-check';
import { SAMPLE_THREAD } from '@/dev/app/chat-fixtures';
import type { Api } from '@/src/api/create-api';
import {
  fetchOlder,
  fetchTranscript,
  receiveMessage,
  transcriptKey,
  type Transcript,
} from '@/src/api/transcripts';

const steps = fc.array(
  fc.record({
    kind: fc.constantFrom('send', 'edit', 'scroll'),
    seq: fc.integer({ min: 1, max: 8 }),
    isLost: fc.boolean(),
    turns: fc.nat(2),
  }),
  { maxLength: 14, size: 'max' },
);

test('however events and answers are lost or reordered, the next event that arrives makes a transcript whole', () =>
  fc.assert(
    fc.asyncProperty(fc.scheduler(), steps, async (network, script) => {
      const { id, lastMessage } = SAMPLE_THREAD;
      const stored: Message[] = [];
      let revision = 0;
      const store = (seq = stored.length + 1) =>
        (stored[seq - 1] = { ...lastMessage, seq, revision: ++revision });
      while (stored.length < 8) store();

      const call = (route: unknown, { before = Infinity, after = 0 }) =>
        network.schedule(
          Promise.resolve({
            items:
              route === listMessages
                ? stored.filter(({ seq }) => seq < before).slice(-3)
                : stored.filter((message) => message.revision > after),
          }),
        );
      const api = { call } as unknown as Api;
      const client = new QueryClient();
      const held = () => client.getQueryData<Transcript>(transcriptKey(id))!;
      const stop = new QueryObserver(client, {
        queryKey: transcriptKey(id),
        queryFn: () => fetchTranscript(api, client, id),
        gcTime: Infinity,
      }).subscribe(() => undefined);
      const emit = (message: Message) =>
        network.schedule(Promise.resolve()).then(() => receiveMessage(client, message));

      const underWay = [];
      for (const { kind, seq, isLost, turns } of script) {
        const changed = kind !== 'scroll' && store(kind === 'edit' ? seq : undefined);
        if (changed && !isLost) underWay.push(emit(changed));
        if (!changed && held()) underWay.push(fetchOlder(api, client, id, held()));
        await network.waitNext(Math.min(turns, network.count()));
      }
      await network.waitFor(Promise.all([...underWay, emit(store())]));
      await network.waitIdle();
      stop();
      expect(held()).toEqual({ revision, messages: stored.slice(held().messages[0].seq - 1) });
    }),
    { seed: 4, numRuns: 300 },
  ));
