import {upsertRows} from '../../db/bulkQueries.js';
import type {Queryable} from '../../db/database.js';
import {ratings, type RatingRow} from '../../db/schema/library.js';
import {
  isNewerEdit,
  selectLatestEdits,
  type EditVersion,
} from '../sync/editOrder.js';
import {getEditedRows} from '../sync/getEditedRows.js';
import {adjustRatingAggregates} from './adjustRatingAggregates.js';

/** Null `stars` deletes the rating. */
type RatingEdit = Pick<RatingRow, 'titleId' | 'stars' | 'review' | 'updatedAt'>;

function getVersion({stars, updatedAt}: RatingEdit): EditVersion {
  return {updatedAt, deleted: stars === null};
}

/**
 * Applies any number of valid edits of catalog titles to the ratings and their
 * aggregates, with no reward, and returns the rows that changed. The
 * transaction must hold the user's lock.
 */
export async function storeRatingEdits(
  transaction: Queryable,
  userId: string,
  edits: RatingEdit[],
): Promise<RatingRow[]> {
  const storedByTitleId = await getEditedRows(
    transaction,
    ratings,
    userId,
    edits,
  );

  const changedRows = selectLatestEdits(edits, getVersion).flatMap(edit => {
    const stored = storedByTitleId[edit.titleId];
    if (stored && !isNewerEdit(getVersion(edit), getVersion(stored))) {
      return [];
    }
    const createdAt = stored?.stars ? stored.createdAt : edit.updatedAt;
    return {...edit, userId, createdAt};
  });
  await upsertRows(
    transaction,
    ratings,
    [ratings.userId, ratings.titleId],
    changedRows,
  );
  await adjustRatingAggregates(
    transaction,
    changedRows.map(({titleId, stars}) => ({
      titleId,
      stars,
      previousStars: storedByTitleId[titleId]?.stars ?? null,
    })),
  );
  return changedRows;
}
