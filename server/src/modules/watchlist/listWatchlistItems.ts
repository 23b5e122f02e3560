import {gt, not, sql} from 'drizzle-orm';
import type {SelectResultFields} from 'drizzle-orm/query-builders/select.types';
import {omit, pick} from 'es-toolkit';
import {buildSelectList} from '../../db/buildSelectList.js';
import {formatIsoTime} from '../../db/formatIsoTime.js';
import {watchlistItems} from '../../db/schema/watchlist.js';
import type {RequestContext} from '../../http/defineRoute.js';
import {
  titleSummaryColumns,
  titleSummarySchema,
} from '../catalog/titleSummary.js';
import {getStreamingServices} from './getStreamingServices.js';
import type {WatchlistItem} from './schemas.js';

const FIELDS = {
  ...omit(titleSummaryColumns, ['name']),
  state: watchlistItems.state,
  deleted: watchlistItems.deleted,
  addedAt: formatIsoTime(watchlistItems.addedAt),
  updatedAt: formatIsoTime(watchlistItems.updatedAt),
  availableSince: watchlistItems.availableSince,
  itemReleaseDate: watchlistItems.releaseDateBR,
  hasRentOrBuy: watchlistItems.hasRentOrBuy,
  serviceIds: watchlistItems.providersFlatrate,
};

type ItemRow = SelectResultFields<typeof FIELDS> & {name: string};

const TITLE_FIELD_NAMES = titleSummarySchema.keyof().options;

/** Returns the listed items, or with `since` the changed items and tombstones, newest first. */
export async function listWatchlistItems(
  {database, userId, locale}: RequestContext,
  since: number | undefined,
): Promise<WatchlistItem[]> {
  const isRequested =
    since === undefined
      ? not(watchlistItems.deleted)
      : gt(watchlistItems.revision, since);
  // `execute` skips Drizzle's row mapping, which for a long list takes as long as the query.
  const {rows} = await database.execute<ItemRow>(sql`
    SELECT ${buildSelectList(FIELDS)}, titles.name ->> ${locale} AS name
    FROM watchlist_items JOIN titles ON titles.id = title_id
    WHERE user_id = ${userId} AND ${isRequested}
    ORDER BY added_at DESC, title_id`);
  const services = await getStreamingServices(
    database,
    rows.flatMap(row => row.serviceIds),
  );
  return rows.map(row => ({
    titleId: row.id,
    state: row.state,
    deleted: row.deleted,
    addedAt: row.addedAt,
    updatedAt: row.updatedAt,
    availableSince: row.availableSince,
    releaseDateBR: row.itemReleaseDate,
    hasRentOrBuy: row.hasRentOrBuy,
    title: pick(row, TITLE_FIELD_NAMES),
    streamingServices: services.filter(({id}) => row.serviceIds.includes(id)),
  }));
}
