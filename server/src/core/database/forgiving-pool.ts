import pg from 'pg';

type Borrower = (error: Error | undefined, client: pg.PoolClient | undefined, release: () => void) => void;

function releasedExactlyOnce(client: pg.PoolClient): pg.PoolClient {
  let giveBack: pg.PoolClient['release'] | undefined = client.release;
  function release(error?: Error | boolean): void {
    client.off('end', release);
    giveBack?.(error);
    giveBack = undefined;
  }
  return Object.assign(client.once('end', release), { release });
}

/**
 * For libraries that lose track of a connection when it dies. Socket.IO's adapter never hands it back, which
 * uses the pool up, and the job queue can hand it back twice, which ends the process.
 */
export class ForgivingPool extends pg.Pool {
  override connect(borrower?: Borrower): Promise<pg.PoolClient> {
    const lent = super.connect().then(releasedExactlyOnce);
    lent.then(
      (client) => borrower?.(undefined, client, client.release),
      (error: Error) => borrower?.(error, undefined, () => undefined),
    );
    return lent;
  }
}
