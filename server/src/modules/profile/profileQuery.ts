import {eq, sql, type SQL} from 'drizzle-orm';
import {buildJsonObject} from '../../db/buildJsonObject.js';
import {memoizePerDatabase} from '../../db/memoizePerDatabase.js';
import {users} from '../../db/schema/accounts.js';
import {titles} from '../../db/schema/catalog.js';
import {ratings} from '../../db/schema/library.js';
import {matches} from '../../db/schema/matches.js';
import {userTrophies} from '../../db/schema/trophies.js';
import {
  titleSummaryColumns,
  type TitleSummaryRow,
} from '../catalog/titleSummary.js';
import {LIBRARY_SOURCES} from '../ratings/librarySources.js';
import type {LibraryList} from '../ratings/schemas.js';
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

const MATCH_COUNTS_SQL = sql<number[]>`to_json(array(
  select coalesce(match_count, 0)
  from generate_series(0, ${sql.placeholder('today')}::date - ${startDate}) day_index
  left join (
    select date - ${startDate} as day_index, count(*) as match_count from ${matches}
    where user_id = ${userId} and date >= ${startDate} and status = 'finished'
    group by date
  ) played using (day_index)
  order by day_index))`;

function buildListSql(list: LibraryList): SQL<ProfileListRow> {
  const {table, isListed, listedAt} = LIBRARY_SOURCES[list];
  const listedRows = sql`${table} where user_id = ${userId} and ${isListed}`;
  const stars = table === ratings ? ratings.stars : sql`null::int`;
  return sql`json_build_object(
    'count', (select count(*) from ${listedRows}),
    'recentItems', array(
      select json_build_object(
        'stars', ${stars},
        'title', (select ${buildJsonObject(titleSummaryColumns)} from ${titles} where id = title_id))
      from ${listedRows}
      order by ${listedAt} desc, title_id desc limit ${RECENT_TITLE_COUNT}))`;
}

/** The placeholders are `userId` and the heat map's `startDate` and `today`. */
export const getProfileQuery = memoizePerDatabase(database =>
  database
    .select({
      displayName: users.displayName,
      counterValues: COUNTER_VALUES_SQL,
      matchCounts: MATCH_COUNTS_SQL,
      ratings: buildListSql('ratings'),
      watched: buildListSql('watched'),
      favorites: buildListSql('favorites'),
      trophyCount: sql<number>`(select count(*)::int from ${userTrophies} where user_id = ${userId})`,
      latestTrophyIds: sql<string[]>`array(
        select trophy_id from ${userTrophies} where user_id = ${userId}
        order by unlocked_at desc, trophy_id desc limit ${LATEST_TROPHY_COUNT})`,
    })
    .from(users)
    .where(eq(users.id, userId))
    .prepare('get_profile'),
);
