import type {Queryable} from '../../db/database.js';
import {applyCounterChanges} from './applyCounterChanges.js';
import {calculateCounterChanges} from './calculateCounterChanges.js';
import {loadEventContexts} from './loadEventContexts.js';
import type {TrophyEvent} from './trophyEvents.js';

/**
 * Returns the ids of the trophies that `events` unlock. A call costs at most
 * two statements, so pass all of a request's events together.
 */
export async function recordTrophyEvents(
  transaction: Queryable,
  {userId, now}: {userId: string; now: Date},
  events: TrophyEvent[],
): Promise<string[]> {
  const contexts = await loadEventContexts(transaction, {userId, now}, events);
  const unlocks = await applyCounterChanges(
    transaction,
    {userIds: [userId], now},
    calculateCounterChanges(contexts),
  );
  return unlocks.map(unlock => unlock.trophyId);
}
