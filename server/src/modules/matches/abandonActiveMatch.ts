import {and, eq, ne, sql} from 'drizzle-orm';
import {matches} from '../../db/schema/matches.js';
import {progress} from '../../db/schema/progress.js';
import type {PlayerContext} from '../progress/getProgress.js';

/** Ends the user's one active match other than a daily quiz. What it earned stays credited. */
export async function abandonActiveMatch({
  database,
  userId,
  now,
}: PlayerContext): Promise<void> {
  await database
    .update(matches)
    .set({
      status: 'abandoned',
      questionServedAt: null,
      finishedAt: now,
      finalXp: sql`coalesce((SELECT xp FROM ${progress} WHERE user_id = ${userId}), 0)`,
    })
    .where(
      and(
        eq(matches.userId, userId),
        eq(matches.status, 'active'),
        ne(matches.mode, 'daily'),
      ),
    );
}
