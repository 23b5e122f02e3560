import {count, desc, isNotNull, sum} from 'drizzle-orm';
import {clamp} from 'es-toolkit';
import {selectRows, upsertRows} from '../../src/db/bulkQueries.js';
import type {Queryable} from '../../src/db/database.js';
import type {users} from '../../src/db/schema/accounts.js';
import {titles} from '../../src/db/schema/catalog.js';
import {
  interactions,
  ratings,
  titleRatingAggregates,
  type RatingRow,
} from '../../src/db/schema/library.js';
import {createRandomGenerator} from '../artwork/random.js';

/** The other titles, unreleased ones included, show the state without an average. */
const RATED_TITLE_COUNT = 140;

type Player = typeof users.$inferSelect;

/** @param ratedTitles Best known first: earlier titles get more ratings. */
function generateRatings(
  {id: userId, email, createdAt}: Player,
  ratedTitles: {titleId: string; meanStars: number}[],
): RatingRow[] {
  const getRandom = createRandomGenerator(`ratings:${email}`);
  return ratedTitles
    .filter((_title, index) => getRandom(0, 1) < 0.03 + 3 / (index + 15))
    .map(({titleId, meanStars}) => ({
      userId,
      titleId,
      stars: clamp(Math.round(meanStars + getRandom(-1.2, 1.2)), 1, 5),
      review: null,
      createdAt,
      updatedAt: createdAt,
    }));
}

async function recountAggregates(transaction: Queryable): Promise<void> {
  const aggregates = await transaction
    .select({
      titleId: ratings.titleId,
      count: count(),
      sum: sum(ratings.stars).mapWith(Number),
    })
    .from(ratings)
    .where(isNotNull(ratings.stars))
    .groupBy(ratings.titleId);
  await upsertRows(
    transaction,
    titleRatingAggregates,
    [titleRatingAggregates.titleId],
    aggregates,
  );
}

export async function seedSampleRatings(
  transaction: Queryable,
  players: Player[],
): Promise<void> {
  const titleRows = await transaction
    .select({titleId: titles.id})
    .from(titles)
    .orderBy(desc(titles.voteCount), titles.id)
    .limit(RATED_TITLE_COUNT);
  const ratedTitles = titleRows.map(({titleId}) => ({
    titleId,
    meanStars: createRandomGenerator(titleId)(3.9, 4.9),
  }));
  const ratingRows = players.flatMap(player =>
    generateRatings(player, ratedTitles),
  );
  const interactionRows = ratingRows.map(({userId, titleId, updatedAt}) => ({
    userId,
    titleId,
    favorite: false,
    favoriteUpdatedAt: null,
    watched: true,
    watchedUpdatedAt: updatedAt,
  }));
  await transaction.insert(ratings).select(selectRows(ratings, ratingRows));
  await transaction
    .insert(interactions)
    .select(selectRows(interactions, interactionRows));
  await recountAggregates(transaction);
}
