import {sql} from 'drizzle-orm';
import {titles} from '../../../db/schema/catalog.js';
import {interactions, ratings} from '../../../db/schema/library.js';
import {watchlistItems} from '../../../db/schema/watchlist.js';

const listedByUserConditions = [watchlistItems, interactions, ratings].map(
  table => sql`EXISTS (
    SELECT FROM ${table}
    WHERE ${table.userId} = ${sql.placeholder('userId')} AND ${table.titleId} = ${titles.id}
  )`,
);

/** A title deleted upstream opens only for the users who listed it. Needs the `userId` placeholder. */
export const isTitleVisible = sql`(${titles.deletedAt} IS NULL OR ${sql.join(listedByUserConditions, sql` OR `)})`;
