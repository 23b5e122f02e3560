import type {RequestContext} from '../../http/defineRoute.js';
import {runUserTransaction} from '../account/runUserTransaction.js';
import {receiveEdit, type EditRequest} from '../sync/receiveEdits.js';
import {storeRatingEdits} from './storeRatingEdits.js';

export function deleteRating(
  context: RequestContext,
  request: EditRequest,
): Promise<void> {
  return runUserTransaction(context, async transaction => {
    const {titleId, updatedAt} = await receiveEdit(
      transaction,
      context,
      request,
    );
    await storeRatingEdits(transaction, context.userId, [
      {titleId, stars: null, review: null, updatedAt},
    ]);
  });
}
