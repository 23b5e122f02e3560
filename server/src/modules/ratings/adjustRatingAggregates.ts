import {sql} from 'drizzle-orm';
import {sortBy} from 'es-toolkit';
import {selectRows} from '../../db/bulkQueries.js';
import type {Queryable} from '../../db/database.js';
import {memoizePerDatabase} from '../../db/memoizePerDatabase.js';
import {titleRatingAggregates} from '../../db/schema/library.js';

/** Null stars mean no rating. */
interface StarsChange {
  titleId: string;
  previousStars: number | null;
  stars: number | null;
}

const getUpsertQuery = memoizePerDatabase(database =>
  database
    .insert(titleRatingAggregates)
    .select(selectRows(titleRatingAggregates, sql.placeholder('deltas')))
    .onConflictDoUpdate({
      target: titleRatingAggregates.titleId,
      set: {
        count: sql`${titleRatingAggregates.count} + excluded.count`,
        sum: sql`${titleRatingAggregates.sum} + excluded.sum`,
      },
    })
    .prepare('adjust_rating_aggregates'),
);

/** Takes at most one change per title. */
export async function adjustRatingAggregates(
  transaction: Queryable,
  changes: StarsChange[],
): Promise<void> {
  const deltas = changes
    .filter(({previousStars, stars}) => stars !== previousStars)
    .map(({titleId, previousStars, stars}) => ({
      titleId,
      count: Number(stars !== null) - Number(previousStars !== null),
      sum: (stars ?? 0) - (previousStars ?? 0),
    }));
  if (deltas.length === 0) {
    return;
  }
  // A fixed lock order prevents a deadlock between two users' bulk writes.
  await getUpsertQuery(transaction).execute({
    deltas: JSON.stringify(sortBy(deltas, ['titleId'])),
  });
}
