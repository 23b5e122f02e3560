import {sql, type SQL, type SQLWrapper} from 'drizzle-orm';
import type {Queryable} from '../../db/database.js';
import {memoizePerDatabase} from '../../db/memoizePerDatabase.js';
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

/** Builds a subquery named `availability`, with one row. A title deleted upstream has no offers and no date. */
export function buildAvailabilitySql(titleId: SQLWrapper): SQL {
  return sql`(
    SELECT CASE WHEN bool_or(offers.type = 'subscription') THEN 'available' ELSE 'waiting' END AS state,
      coalesce(
        array_agg(streaming_service_id ORDER BY streaming_service_id) FILTER (WHERE offers.type = 'subscription'),
        '{}'
      ) AS providers_flatrate,
      bool_or(offers.type <> 'subscription') IS TRUE AS has_rent_or_buy,
      min(titles.release_date_br) AS release_date_br
    FROM titles LEFT JOIN offers ON offers.title_id = titles.id
    WHERE titles.id = ${titleId} AND titles.deleted_at IS NULL
  ) availability`;
}

const getAvailabilityQuery = memoizePerDatabase(database =>
  database
    .select({
      titleId: sql<string>`listed_id`,
      state: sql<Availability['state']>`state`,
      providersFlatrate: sql<string[]>`providers_flatrate`,
      hasRentOrBuy: sql<boolean>`has_rent_or_buy`,
      releaseDateBR: sql<string | null>`release_date_br`,
    })
    .from(
      sql`json_array_elements_text(${sql.placeholder('titleIds')}) listed_id`,
    )
    .crossJoinLateral(buildAvailabilitySql(sql`listed_id`))
    .prepare('get_title_availability'),
);

/** Reads the stored offers, keyed by title id. */
export async function getTitleAvailability(
  queryable: Queryable,
  titleIds: string[],
): Promise<Map<string, Availability>> {
  if (titleIds.length === 0) {
    return new Map();
  }
  const rows = await getAvailabilityQuery(queryable).execute({
    titleIds: JSON.stringify(titleIds),
  });
  return new Map(
    rows.map(({titleId, ...availability}) => [titleId, availability]),
  );
}
