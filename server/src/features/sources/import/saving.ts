import type { ImportFigures, Warning, Way } from '@bellwether/contract/sources/imports';
import type { RosterStudio } from '../plan/roster-types';
import type { StoredSource } from '../queries';
import type { Progress } from './progress';

export interface Saving {
  source: StoredSource;
  way: Way;
  /** The locations that the source has fed, in this import or before. */
  fed: RosterStudio[];
  progress: Progress;
}

export interface Saved {
  figures: ImportFigures;
  warnings: Warning[];
}
