import type { Input, Route } from '@bellwether/contract/route';
import { notifyManager, useMutation, useQueryClient } from '@tanstack/react-query';
import { useId, useState } from 'react';
import { refreshQueries } from '@/src/api/refresh-queries';
import { showFailure } from '@/src/utils/toast';
import { useServices } from './use-services';

interface EagerWrite<R extends Route> {
  run: (input: Input<R>, onDone?: () => void) => void;
  /** What has been asked for and isn't in the screen's data yet, oldest first. Draw it over that data. */
  pending: Input<R>[];
}

/** For a tick or a drag, which shows at once and goes back if it is refused. Writes are sent in order. */
export function useEagerWrite<R extends Route>(route: R): EagerWrite<R> {
  const { api } = useServices();
  const client = useQueryClient();
  const [pending, setPending] = useState<Input<R>[]>([]);
  const { mutateAsync: send } = useMutation({
    scope: { id: useId() },
    mutationFn: (input: Input<R>) => api.call(route, input),
  });

  function run(input: Input<R>, onDone?: () => void): void {
    const forget = (): void => setPending((all) => all.filter((other) => other !== input));
    function handleFailure(error: unknown): void {
      forget();
      showFailure(error);
    }
    setPending((all) => [...all, input]);
    void send(input)
      .then(onDone, handleFailure)
      .then(() => refreshQueries(client))
      // It waits its turn behind the fresh data, so that the old never shows in between.
      .finally(() => notifyManager.schedule(forget));
  }

  return { run, pending };
}
