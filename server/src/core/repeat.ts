/** Does the work now and after each pause, never twice at once. The returned function stops it. */
export function repeat(
  pauseMs: number,
  work: () => Promise<unknown>,
  onFailure: (error: Error) => void,
): () => Promise<void> {
  let timer: NodeJS.Timeout | undefined;
  let underWay: Promise<void>;

  function run(): void {
    underWay = work()
      .catch(onFailure)
      .then(() => void (timer = setTimeout(run, pauseMs)));
  }
  run();

  return async () => {
    await underWay;
    clearTimeout(timer);
  };
}
