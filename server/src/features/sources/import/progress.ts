import type { ImportProgress } from '@bellwether/contract/sources/imports';
import type { Actor, Scope } from '../../../core/runtime';

const SHARE_AT: Record<ImportProgress['stage'], number> = {
  fetching: 0.05,
  reading: 0.15,
  saving: 0.4,
  counting: 0.8,
};

/** Tells whoever started an import how far it has come. */
export class Progress {
  private batches = 0;
  private saved = 0;

  constructor(
    private readonly scope: Scope & { actor?: Actor },
    private readonly sourceId: string,
  ) {}

  reach(stage: ImportProgress['stage'], share = SHARE_AT[stage]): void {
    const { actor, runtime } = this.scope;
    if (actor) runtime.live.emit([actor.id], 'import:progress', { sourceId: this.sourceId, stage, share });
  }

  startSaving(...batchLists: string[][]): void {
    this.batches = batchLists.flat().length;
    this.reach('saving');
  }

  /** Saves the batches one by one, and resolves to what each returned. */
  async save<Result>(batches: string[], saveBatch: (batch: string) => Promise<Result>): Promise<Result[]> {
    const results: Result[] = [];
    for (const batch of batches) {
      results.push(await saveBatch(batch));
      this.saved += 1;
      if (this.saved < this.batches)
        this.reach(
          'saving',
          SHARE_AT.saving + ((SHARE_AT.counting - SHARE_AT.saving) * this.saved) / this.batches,
        );
    }
    return results;
  }
}
