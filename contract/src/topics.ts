import type { EntityType } from './wording';

/**
 * A kind of change that screens follow. Every audited kind of record is a topic; the others name
 * changes that leave no audit entry of their own.
 */
export type Topic = EntityType | 'access' | 'figures' | 'inbox';

/** Says that something changed, and carries no records. */
export interface DataChange {
  topics: Topic[];
  locationId?: string;
}
