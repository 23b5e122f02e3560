import {identity, union} from 'es-toolkit';
import type {Queryable} from '../../db/database.js';
import {watchlistItems} from '../../db/schema/watchlist.js';
import {
  isNewerEdit,
  selectLatestEdits,
  type EditVersion,
} from '../sync/editOrder.js';
import {getEditedRows} from '../sync/getEditedRows.js';
import {getTitleAvailability, NO_AVAILABILITY} from './getTitleAvailability.js';
import {
  saveWatchlistItems,
  type UnsavedWatchlistItem,
} from './saveWatchlistItems.js';

/** A title added this soon after its removal keeps its dates, and so its position in the list. */
const UNDO_WINDOW_MS = 30_000;

interface WatchlistEdit extends EditVersion {
  titleId: string;
}

/**
 * Applies any number of edits of catalog titles, with no reward and no alert,
 * and returns the ids of the titles that joined the list. The transaction must
 * hold the user's lock.
 */
export async function storeWatchlistEdits(
  transaction: Queryable,
  {userId, now}: {userId: string; now: Date},
  edits: WatchlistEdit[],
): Promise<string[]> {
  const storedByTitleId = await getEditedRows(
    transaction,
    watchlistItems,
    userId,
    edits,
  );
  const availabilityByTitleId = await getTitleAvailability(
    transaction,
    edits.map(edit => edit.titleId),
  );

  const items: UnsavedWatchlistItem[] = [];
  const addedTitleIds: string[] = [];
  for (const edit of selectLatestEdits(edits, identity)) {
    const {titleId, deleted, updatedAt} = edit;
    const stored = storedByTitleId[titleId];
    if (stored && !isNewerEdit(edit, stored)) {
      continue;
    }
    if (stored && !stored.deleted) {
      // Recording a listed title's services here would suppress a due alert.
      items.push({...stored, deleted, updatedAt});
      continue;
    }
    const availability = availabilityByTitleId.get(titleId) ?? NO_AVAILABILITY;
    const isUndo =
      stored &&
      updatedAt.getTime() - stored.updatedAt.getTime() < UNDO_WINDOW_MS;
    items.push({
      ...availability,
      userId,
      titleId,
      deleted,
      updatedAt,
      addedAt: isUndo ? stored.addedAt : updatedAt,
      availableSince:
        isUndo && availability.state === 'available'
          ? stored.availableSince
          : null,
      lastCheckedAt: now,
      // A tombstone keeps its alert history, so undoing a removal repeats no alert.
      notifiedProviderIds: union(
        stored?.notifiedProviderIds ?? [],
        availability.providersFlatrate,
      ),
      releaseAlertsSent: stored?.releaseAlertsSent ?? [],
    });
    if (!deleted) {
      addedTitleIds.push(titleId);
    }
  }
  await saveWatchlistItems(transaction, items);
  return addedTitleIds;
}
