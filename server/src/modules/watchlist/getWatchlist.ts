import {eq, max, sql} from 'drizzle-orm';
import {memoizePerDatabase} from '../../db/memoizePerDatabase.js';
import {watchlistItems} from '../../db/schema/watchlist.js';
import type {RequestContext} from '../../http/defineRoute.js';
import {listWatchlistItems} from './listWatchlistItems.js';
import type {WatchlistDelta} from './schemas.js';

const getRevisionQuery = memoizePerDatabase(database =>
  database
    .select({revision: max(watchlistItems.revision)})
    .from(watchlistItems)
    .where(eq(watchlistItems.userId, sql.placeholder('userId')))
    .prepare('get_watchlist_revision'),
);

export async function getWatchlist(
  context: RequestContext,
  since: number | undefined,
): Promise<WatchlistDelta> {
  const {database, userId} = context;
  // The revision is read before the items, so a write that commits between the
  // two reads is sent twice instead of never.
  const [latest] = await getRevisionQuery(database).execute({userId});
  const revision = latest?.revision ?? 0;
  return {
    revision,
    items: revision === since ? [] : await listWatchlistItems(context, since),
  };
}
