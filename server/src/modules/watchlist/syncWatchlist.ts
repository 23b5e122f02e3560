import {differenceBy} from 'es-toolkit';
import {ApiError} from '../../http/apiError.js';
import type {RequestContext} from '../../http/defineRoute.js';
import {runUserTransaction} from '../account/runUserTransaction.js';
import {selectLatestEdits} from '../sync/editOrder.js';
import {UNKNOWN_TITLE} from '../sync/errors.js';
import {receiveEdits} from '../sync/receiveEdits.js';
import type {Reward} from '../sync/schemas.js';
import {describeTrophies} from '../trophies/describeTrophies.js';
import {recordTrophyEvents} from '../trophies/recordTrophyEvents.js';
import type {WatchlistUpload} from './schemas.js';
import {storeWatchlistEdits} from './storeWatchlistEdits.js';

export async function syncWatchlist(
  context: RequestContext,
  {clientTimestamp, changes}: WatchlistUpload,
): Promise<Reward> {
  const latestChanges = selectLatestEdits(changes, change => ({
    deleted: change.deleted,
    updatedAt: new Date(change.updatedAt),
  }));
  const {edits, trophyIds} = await runUserTransaction(
    context,
    async transaction => {
      const edits = await receiveEdits(
        transaction,
        context,
        clientTimestamp,
        latestChanges,
      );
      const addedTitleIds = await storeWatchlistEdits(
        transaction,
        context,
        edits,
      );
      const trophyIds = await recordTrophyEvents(
        transaction,
        context,
        addedTitleIds.map(titleId => ({type: 'titleListed', titleId})),
      );
      return {edits, trophyIds};
    },
  );

  // A device drops a refused upload, so the other changes are committed first.
  const unknownAddition = differenceBy(
    latestChanges,
    edits,
    change => change.titleId,
  ).find(change => !change.deleted);
  if (unknownAddition) {
    throw new ApiError(
      UNKNOWN_TITLE,
      `unknown titleId ${unknownAddition.titleId}`,
    );
  }
  return {
    xpGained: 0,
    level: null,
    unlockedTrophies: describeTrophies(trophyIds, context.locale),
  };
}
