import {equalsAny} from '../../src/db/bulkQueries.js';
import type {Queryable} from '../../src/db/database.js';
import {users} from '../../src/db/schema/accounts.js';
import {getPastTime, HISTORY_DAY_COUNT} from './historyTimes.js';
import {SAMPLE_PLAYERS} from './samplePlayers.js';
import {seedSampleRankings} from './seedSampleRankings.js';
import {seedSampleRatings} from './seedSampleRatings.js';

/** Sample players have what other users can see of them: ranking points and ratings. */
export async function seedSamplePlayers(
  transaction: Queryable,
  now: Date,
): Promise<void> {
  const createdAt = getPastTime(now, HISTORY_DAY_COUNT);
  const newPlayers = await transaction
    .insert(users)
    .values(SAMPLE_PLAYERS.map(player => ({...player, createdAt})))
    .onConflictDoNothing()
    .returning();
  if (newPlayers.length > 0) {
    await seedSampleRatings(transaction, newPlayers);
  }
  const emails = SAMPLE_PLAYERS.map(player => player.email);
  const players = await transaction
    .select()
    .from(users)
    .where(equalsAny(users.email, emails))
    .orderBy(users.email);
  await seedSampleRankings(transaction, players, now);
}
