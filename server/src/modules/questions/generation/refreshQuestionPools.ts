import {sql} from 'drizzle-orm';
import type {Queryable} from '../../../db/database.js';
import {questionPools} from '../../../db/schema/questions.js';
import {isActiveQuestion} from '../selection/questionFilters.js';

/** The weighted vote count that a title needs for unscoped play and the daily quiz. */
const MIN_VOTE_COUNT = 2000;
const UNSCOPED_POOL_SIZE = 1500;
const POOL_SIZE = 500;

/** Rebuilds every pool from the active questions, with the most voted titles first. */
export async function refreshQuestionPools(
  queryable: Queryable,
): Promise<void> {
  await queryable.transaction(async transaction => {
    // Serializes concurrent rebuilds without blocking readers.
    await transaction.execute(
      sql`LOCK TABLE ${questionPools} IN EXCLUSIVE MODE`,
    );
    await transaction.delete(questionPools);
    await transaction.execute(sql`
      WITH quiz_titles AS (
        SELECT DISTINCT ON (title_id, kind) title_id, kind, genre_ids, decade, weighted_vote_count
        FROM questions WHERE ${isActiveQuestion}
      ), members AS (
        SELECT key, title_id, row_number() OVER (PARTITION BY key ORDER BY weighted_vote_count DESC, title_id) AS rank
        FROM quiz_titles, LATERAL (
          SELECT 'quote' WHERE kind = 'quote'
          UNION ALL SELECT 'decade:' || decade WHERE kind = 'fact'
          UNION ALL SELECT 'genre:' || unnest(genre_ids) WHERE kind = 'fact'
          UNION ALL SELECT unnest(ARRAY['unscoped', 'daily']) WHERE kind = 'fact' AND weighted_vote_count >= ${MIN_VOTE_COUNT}
        ) pool(key)
      )
      INSERT INTO question_pools (key, title_ids)
      SELECT key, array_agg(title_id ORDER BY rank) FROM members
      WHERE rank <= ${POOL_SIZE} OR (key IN ('unscoped', 'quote') AND rank <= ${UNSCOPED_POOL_SIZE})
      GROUP BY key
    `);
  });
}
