import {asc, sql} from 'drizzle-orm';
import {memoizePerDatabase} from '../../db/memoizePerDatabase.js';
import type {RequestContext} from '../../http/defineRoute.js';
import type {BACKUP_COLUMNS} from '../history-import/parsing/backupFormat.js';

type HistoryTitle = Record<
  keyof typeof BACKUP_COLUMNS,
  string | number | Date | null
>;

// The subquery hides the value, for which PostgreSQL would replan every execution.
const userId = sql`(SELECT ${sql.placeholder('userId')}::uuid)`;

// With the stale statistics that follow a large import, PostgreSQL plans quadratic joins.
// So the lists are merged by grouping, and `OFFSET 0` forces one index lookup per title.
const HISTORY_SQL = sql`(
    SELECT title_id, max(listed_at) AS listed_at, max(watched_at) AS watched_at, max(favorited_at) AS favorited_at,
      max(stars) AS stars, max(first_rated_at) AS first_rated_at, max(rated_at) AS rated_at, max(review) AS review
    FROM (
      SELECT title_id, added_at, NULL::timestamptz, NULL::timestamptz, NULL::int, NULL::timestamptz, NULL::timestamptz, NULL
      FROM watchlist_items WHERE user_id = ${userId} AND NOT deleted
      UNION ALL
      SELECT title_id, NULL, CASE WHEN watched THEN watched_updated_at END, CASE WHEN favorite THEN favorite_updated_at END,
        NULL, NULL, NULL, NULL
      FROM interactions WHERE user_id = ${userId} AND (watched OR favorite)
      UNION ALL
      SELECT title_id, NULL, NULL, NULL, stars, created_at, updated_at, review
      FROM ratings WHERE user_id = ${userId} AND stars IS NOT NULL
    ) entry (title_id, listed_at, watched_at, favorited_at, stars, first_rated_at, rated_at, review)
    GROUP BY title_id
  ) history,
  LATERAL (SELECT imdb_id, name, year FROM titles WHERE id = history.title_id OFFSET 0) title`;

function parseTime(text: string): Date {
  return new Date(text);
}

const getHistoryQuery = memoizePerDatabase(database =>
  database
    .select({
      titleId: sql<string>`title_id`,
      imdbId: sql<string | null>`imdb_id`,
      name: sql<string>`title.name ->> ${sql.placeholder('locale')}`.as(
        'localized_name',
      ),
      year: sql<number | null>`year`,
      listedAt: sql`listed_at`.mapWith(parseTime),
      watchedAt: sql`watched_at`.mapWith(parseTime),
      favoritedAt: sql`favorited_at`.mapWith(parseTime),
      stars: sql<number | null>`stars`,
      firstRatedAt: sql`first_rated_at`.mapWith(parseTime),
      ratedAt: sql`rated_at`.mapWith(parseTime),
      review: sql<string | null>`review`,
    })
    .from(HISTORY_SQL)
    .orderBy(row => [row.name, row.titleId].map(asc))
    .prepare('list_history_titles'),
);

/** Returns one row for each title that the user has listed, watched, favorited or rated. */
export function listHistoryTitles({
  database,
  userId,
  locale,
}: RequestContext): Promise<HistoryTitle[]> {
  return getHistoryQuery(database).execute({userId, locale});
}
