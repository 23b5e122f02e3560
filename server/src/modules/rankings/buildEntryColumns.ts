import {sql, type SQL} from 'drizzle-orm';
import {users} from '../../db/schema/accounts.js';
import type {RankingEntry} from './schemas.js';

type EntryColumns = {[Field in keyof RankingEntry]: SQL<RankingEntry[Field]>};

/** Builds the selection of a `RankingEntry` from `ranking_entries` rows aliased as `entry`, for the `userId` placeholder. */
export function buildEntryColumns(position: SQL<number>): EntryColumns {
  return {
    id: sql`entry.id`.mapWith(Number),
    position,
    displayName: sql`(SELECT display_name FROM ${users} WHERE id = entry.user_id)`,
    points: sql`entry.points`,
    isCurrentUser: sql`entry.user_id IS NOT DISTINCT FROM ${sql.placeholder('userId')}`,
  };
}
