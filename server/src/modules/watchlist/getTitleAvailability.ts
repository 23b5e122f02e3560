import {and, eq, isNull, sql} from 'drizzle-orm';
import {equalsAny} from '../../db/bulkQueries.js';
import type {Queryable} from '../../db/database.js';
import {offers, titles} from '../../db/schema/catalog.js';
import type {WatchlistItemRow} from '../../db/schema/watchlist.js';

export type Availability = Pick<
  WatchlistItemRow,
  'state' | 'providersFlatrate' | 'hasRentOrBuy' | 'releaseDateBR'
>;

export const NO_AVAILABILITY: Availability = {
  state: 'waiting',
  providersFlatrate: [],
  hasRentOrBuy: false,
  releaseDateBR: null,
};

/** Reads the stored offers, keyed by title id. Omits titles deleted upstream. */
export async function getTitleAvailability(
  queryable: Queryable,
  titleIds: string[],
): Promise<Map<string, Availability>> {
  const titleOffers = queryable
    .select({
      serviceIds: sql<string[] | null>`
        json_agg(${offers.streamingServiceId} order by ${offers.streamingServiceId})
        filter (where ${offers.type} = 'subscription')`.as('service_ids'),
      hasRentOrBuy: sql<
        boolean | null
      >`bool_or(${offers.type} <> 'subscription')`.as('has_rent_or_buy'),
    })
    .from(offers)
    .where(eq(offers.titleId, titles.id))
    .as('title_offers');
  const rows = await queryable
    .select({
      titleId: titles.id,
      releaseDateBR: titles.releaseDateBR,
      serviceIds: titleOffers.serviceIds,
      hasRentOrBuy: titleOffers.hasRentOrBuy,
    })
    .from(titles)
    .crossJoinLateral(titleOffers)
    .where(and(equalsAny(titles.id, titleIds), isNull(titles.deletedAt)));
  return new Map(
    rows.map(row => [
      row.titleId,
      {
        state: row.serviceIds ? 'available' : 'waiting',
        providersFlatrate: row.serviceIds ?? [],
        hasRentOrBuy: row.hasRentOrBuy ?? false,
        releaseDateBR: row.releaseDateBR,
      },
    ]),
  );
}
