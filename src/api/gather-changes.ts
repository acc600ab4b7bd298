import type { DataChange } from '@bellwether/contract/topics';

const PAUSE_MS = 1000;
// Every device hears of a change at the same moment, and would go on asking the server in step.
const SPREAD_MS = 400;

interface Gatherer {
  add: (change: DataChange) => void;
  stop: () => void;
}

/** Hands the first change on at once, and those of a busy spell together, at most once a second. */
export function gatherChanges(handle: (changes: DataChange[]) => unknown): Gatherer {
  const gathered: DataChange[] = [];
  let pause: ReturnType<typeof setTimeout> | undefined;

  function flush(): void {
    pause = undefined;
    if (gathered.length === 0) return;
    handle(gathered.splice(0));
    pause = setTimeout(flush, PAUSE_MS + Math.random() * SPREAD_MS);
  }

  return {
    add(change) {
      gathered.push(change);
      if (pause === undefined) flush();
    },
    stop: () => clearTimeout(pause),
  };
}
