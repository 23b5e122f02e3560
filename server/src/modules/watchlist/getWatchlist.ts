import {and, desc, eq, max, sql} from 'drizzle-orm';
import {memoizePerDatabase} from '../../db/memoizePerDatabase.js';
import {titles} from '../../db/schema/catalog.js';
import {watchlistItems} from '../../db/schema/watchlist.js';
import type {RequestContext} from '../../http/defineRoute.js';
import {titleSummaryColumns, toTitleSummary} from '../catalog/titleSummary.js';
import {getStreamingServices} from './getStreamingServices.js';
import type {WatchlistDelta, WatchlistItem} from './schemas.js';

const isOwnItem = eq(watchlistItems.userId, sql.placeholder('userId'));
const sinceParam = sql`${sql.placeholder('since')}::bigint`;

const getRevisionQuery = memoizePerDatabase(database =>
  database
    .select({revision: max(watchlistItems.revision)})
    .from(watchlistItems)
    .where(isOwnItem)
    .prepare('get_watchlist_revision'),
);

const getItemsQuery = memoizePerDatabase(database =>
  database
    .select({
      titleId: watchlistItems.titleId,
      state: watchlistItems.state,
      deleted: watchlistItems.deleted,
      addedAt: watchlistItems.addedAt,
      updatedAt: watchlistItems.updatedAt,
      availableSince: watchlistItems.availableSince,
      releaseDateBR: watchlistItems.releaseDateBR,
      hasRentOrBuy: watchlistItems.hasRentOrBuy,
      serviceIds: watchlistItems.providersFlatrate,
      title: titleSummaryColumns,
    })
    .from(watchlistItems)
    .innerJoin(titles, eq(titles.id, watchlistItems.titleId))
    .where(
      and(
        isOwnItem,
        sql`CASE WHEN ${sinceParam} IS NULL THEN NOT ${watchlistItems.deleted}
          ELSE ${watchlistItems.revision} > ${sinceParam} END`,
      ),
    )
    .orderBy(desc(watchlistItems.addedAt), watchlistItems.titleId)
    .prepare('list_watchlist_items'),
);

async function listItems(
  {database, userId, locale}: RequestContext,
  since: number | undefined,
): Promise<WatchlistItem[]> {
  const rows = await getItemsQuery(database).execute({userId, since});
  const services = await getStreamingServices(
    database,
    rows.flatMap(row => row.serviceIds),
  );
  return rows.map(({serviceIds, ...row}) => ({
    ...row,
    addedAt: row.addedAt.toISOString(),
    updatedAt: row.updatedAt.toISOString(),
    title: toTitleSummary(row.title, locale),
    streamingServices: services.filter(({id}) => serviceIds.includes(id)),
  }));
}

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
    items: revision === since ? [] : await listItems(context, since),
  };
}
