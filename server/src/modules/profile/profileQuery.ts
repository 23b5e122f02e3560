import {eq, isNotNull, sql, type SQL, type SQLWrapper} from 'drizzle-orm';
import type {PgColumn} from 'drizzle-orm/pg-core';
import {memoize} from 'es-toolkit';
import type {Database} from '../../db/database.js';
import {users} from '../../db/schema/accounts.js';
import {titles} from '../../db/schema/catalog.js';
import {interactions, ratings} from '../../db/schema/library.js';
import {matches} from '../../db/schema/matches.js';
import {userTrophies} from '../../db/schema/trophies.js';
import {
  titleSummaryColumns,
  type TitleSummaryRow,
} from '../catalog/titleSummary.js';
import {COUNTER_VALUES_SQL} from '../trophies/counterValues.js';

// SQL literals: with a parameter as a limit, PostgreSQL replans every execution.
const RECENT_TITLE_COUNT = sql`10`;
const LATEST_TROPHY_COUNT = sql`6`;

export interface ProfileListRow {
  count: number;
  recentItems: {title: TitleSummaryRow; stars: number | null}[];
}

const userId = sql.placeholder('userId');
const startDate = sql`${sql.placeholder('startDate')}::date`;

const TITLE_JSON_SQL = sql`json_build_object(${sql.join(
  Object.entries(titleSummaryColumns).map(
    ([key, column]) => sql`${key}::text, ${column}`,
  ),
  sql`, `,
)})`;

const MATCH_COUNTS_SQL = sql<number[]>`to_json(array(
  select coalesce(match_count, 0)
  from generate_series(0, ${sql.placeholder('today')}::date - ${startDate}) day_index
  left join (
    select date - ${startDate} as day_index, count(*) as match_count from ${matches}
    where user_id = ${userId} and date >= ${startDate} and status = 'finished'
    group by date
  ) played using (day_index)
  order by day_index))`;

function buildListSql(
  table: typeof ratings | typeof interactions,
  isListed: SQLWrapper,
  listedAt: PgColumn,
): SQL<ProfileListRow> {
  const listedRows = sql`${table} where user_id = ${userId} and ${isListed}`;
  const stars = table === ratings ? ratings.stars : sql`null::int`;
  return sql`json_build_object(
    'count', (select count(*) from ${listedRows}),
    'recentItems', array(
      select json_build_object(
        'stars', ${stars},
        'title', (select ${TITLE_JSON_SQL} from ${titles} where id = title_id))
      from ${listedRows}
      order by ${listedAt} desc, title_id desc limit ${RECENT_TITLE_COUNT}))`;
}

/** The placeholders are `userId` and the heat map's `startDate` and `today`. */
export const prepareProfileQuery = memoize((database: Database) =>
  database
    .select({
      displayName: users.displayName,
      counterValues: COUNTER_VALUES_SQL,
      matchCounts: MATCH_COUNTS_SQL,
      ratings: buildListSql(
        ratings,
        isNotNull(ratings.stars),
        ratings.updatedAt,
      ),
      watched: buildListSql(
        interactions,
        interactions.watched,
        interactions.watchedUpdatedAt,
      ),
      favorites: buildListSql(
        interactions,
        interactions.favorite,
        interactions.favoriteUpdatedAt,
      ),
      trophyCount: sql<number>`(select count(*)::int from ${userTrophies} where user_id = ${userId})`,
      latestTrophyIds: sql<string[]>`array(
        select trophy_id from ${userTrophies} where user_id = ${userId}
        order by unlocked_at desc, trophy_id desc limit ${LATEST_TROPHY_COUNT})`,
    })
    .from(users)
    .where(eq(users.id, userId))
    .prepare('get_profile'),
);
