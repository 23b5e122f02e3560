import {and, desc, eq, gte, ne, or, sql} from 'drizzle-orm';
import {z} from 'zod';
import {memoizePerDatabase} from '../../db/memoizePerDatabase.js';
import {matches} from '../../db/schema/matches.js';
import {addDays, toBrazilDate} from '../../time/brazilDate.js';
import type {PlayerContext} from '../progress/getProgress.js';
import {matchCountColumns} from './matchCountColumns.js';
import {matchModeSchema} from './matchRules.js';

export const unfinishedMatchSchema = z
  .object({
    id: z.string(),
    mode: matchModeSchema,
    questionCount: z.int(),
    answeredCount: z.int(),
    score: z.int(),
    startedAt: z.iso.datetime(),
  })
  .meta({id: 'UnfinishedMatch'});

type UnfinishedMatch = z.infer<typeof unfinishedMatchSchema>;

const getMatchesQuery = memoizePerDatabase(database =>
  database
    .select({
      id: matches.id,
      mode: matches.mode,
      ...matchCountColumns,
      score: matches.score,
      startedAt: matches.startedAt,
    })
    .from(matches)
    .where(
      and(
        eq(matches.userId, sql.placeholder('userId')),
        // A generic plan uses the partial index only for a literal status.
        sql`${matches.status} = 'active'`,
        or(
          ne(matches.mode, 'daily'),
          gte(matches.date, sql.placeholder('yesterday')),
        ),
      ),
    )
    .orderBy(desc(matches.startedAt))
    .prepare('list_unfinished_matches'),
);

/** Returns the latest active match, ignoring a daily quiz paused before yesterday. */
export async function getUnfinishedMatch({
  database,
  userId,
  now,
}: PlayerContext): Promise<UnfinishedMatch | null> {
  const yesterday = addDays(toBrazilDate(now), -1);
  const [match] = await getMatchesQuery(database).execute({userId, yesterday});
  return match ? {...match, startedAt: match.startedAt.toISOString()} : null;
}
