import type { Input, Output, Route } from '@bellwether/contract/route';
import { hashKey, useMutation, useQueryClient } from '@tanstack/react-query';
import { useRef } from 'react';
import { hasStatus } from '@/src/api/api-error';
import { refreshQueries } from '@/src/api/refresh-queries';
import { showFailure } from '@/src/utils/toast';
import { useServices } from './use-services';

export interface Write<R extends Route> {
  /** For forms, which show a failure themselves: it rejects. */
  send: (input: Input<R>) => Promise<Output<R>>;
  /** For buttons: a failure becomes a toast, and a double tap sends once. */
  run: (input: Input<R>, onDone?: (saved: Output<R>) => void) => void;
  isPending: boolean;
}

export function useWrite<R extends Route>(route: R): Write<R> {
  const { api } = useServices();
  const client = useQueryClient();
  const underWay = useRef(new Set<string>());
  const { mutateAsync: send, isPending } = useMutation({
    mutationFn: (input: Input<R>) => api.call(route, input),
    onSettled(_saved, error) {
      // One's own write shows without waiting for the socket, and a conflict means that the screen is outdated.
      if (!error || hasStatus(error, 404, 409)) void refreshQueries(client);
    },
  });

  function run(input: Input<R>, onDone?: (saved: Output<R>) => void): void {
    const key = hashKey([input]);
    if (underWay.current.has(key)) return;
    underWay.current.add(key);
    void send(input)
      .then(onDone, showFailure)
      .finally(() => underWay.current.delete(key));
  }

  return { send, run, isPending };
}
