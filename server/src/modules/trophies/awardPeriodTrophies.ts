import {isNull, sql} from 'drizzle-orm';
import {groupBy} from 'es-toolkit';
import type {Queryable} from '../../db/database.js';
import {users} from '../../db/schema/accounts.js';
import {rankingEntries} from '../../db/schema/rankings.js';
import {awardedPeriods} from '../../db/schema/trophies.js';
import {toBrazilTime} from '../../time/brazilDate.js';
import {enqueueNotifications} from '../notifications/enqueueNotifications.js';
import {applyCounterChanges, type TrophyUnlock} from './applyCounterChanges.js';
import {calculateCounterChanges} from './calculateCounterChanges.js';
import {createTrophyNotification} from './createTrophyNotification.js';
import {LAST_AWARDED_POSITION} from './definitions/seasonMetrics.js';

/** Takes the same row locks as `runUserTransaction`, so that no award races an account deletion. */
function lockTopPlayers(
  transaction: Queryable,
  period: string,
): Promise<{userId: string; position: number}[]> {
  const topEntries = sql`(
    select user_id, rank() over (order by points desc)::int as position
    from ${rankingEntries} where period = ${period}
    order by points desc fetch first (${LAST_AWARDED_POSITION}) rows with ties) entry`;
  return transaction
    .select({userId: users.id, position: sql<number>`entry.position`})
    .from(users)
    .innerJoin(topEntries, sql`entry.user_id = ${users.id}`)
    .where(isNull(users.deletedAt))
    .orderBy(users.id)
    .for('no key update', {of: users});
}

async function recordFinalPositions(
  transaction: Queryable,
  period: string,
  now: Date,
): Promise<TrophyUnlock[]> {
  const type = period.includes('W') ? 'weekClosed' : 'monthClosed';
  const playersByPosition = groupBy(
    await lockTopPlayers(transaction, period),
    player => player.position,
  );
  const unlockGroups: TrophyUnlock[][] = [];
  for (const [position, players] of Object.entries(playersByPosition)) {
    const changes = calculateCounterChanges([
      {
        event: {type, position: Number(position)},
        title: undefined,
        isRepeat: false,
        brazilTime: toBrazilTime(now),
      },
    ]);
    const userIds = players.map(player => player.userId);
    unlockGroups.push(
      await applyCounterChanges(transaction, {userIds, now}, changes),
    );
  }
  return unlockGroups.flat();
}

export async function awardPeriodTrophies(
  transaction: Queryable,
  period: string,
  now: Date,
): Promise<void> {
  // A concurrent run waits on this row, then inserts nothing.
  const {rowCount} = await transaction
    .insert(awardedPeriods)
    .values({period})
    .onConflictDoNothing();
  if (rowCount === 0) {
    return;
  }
  const unlocks = await recordFinalPositions(transaction, period, now);
  const notifications = Object.entries(
    groupBy(unlocks, unlock => unlock.userId),
  ).map(([userId, userUnlocks]) =>
    createTrophyNotification(
      userId,
      userUnlocks.map(unlock => unlock.trophyId),
    ),
  );
  await enqueueNotifications(transaction, now, notifications);
}
