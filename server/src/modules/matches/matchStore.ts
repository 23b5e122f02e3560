import {and, eq, getTableColumns, sql} from 'drizzle-orm';
import {memoizePerDatabase} from '../../db/memoizePerDatabase.js';
import {matches, type MatchRow} from '../../db/schema/matches.js';
import {answeredQuestions} from '../../db/schema/questions.js';
import {ApiError} from '../../http/apiError.js';
import {NOT_FOUND} from '../../http/commonErrors.js';
import type {PlayerContext} from '../progress/getProgress.js';

export interface MatchState extends MatchRow {
  /** Whether the user has already seen the answer to the current question, in any match. */
  isAnswerKnown: boolean;
}

const getMatchQuery = memoizePerDatabase(database =>
  database
    .select({
      ...getTableColumns(matches),
      isAnswerKnown: sql<boolean>`EXISTS (
        SELECT FROM ${answeredQuestions} answered
        WHERE answered.user_id = matches.user_id
          AND answered.question_id = matches.question_ids[jsonb_array_length(matches.answers) + 1])`,
    })
    .from(matches)
    .where(
      and(
        eq(matches.id, sql.placeholder('matchId')),
        eq(matches.userId, sql.placeholder('userId')),
      ),
    )
    .prepare('find_match'),
);

export async function findMatch(
  {database, userId}: PlayerContext,
  matchId: string,
): Promise<MatchState | undefined> {
  const [match] = await getMatchQuery(database).execute({matchId, userId});
  return match;
}

export async function loadMatch(
  context: PlayerContext,
  matchId: string,
): Promise<MatchState> {
  const match = await findMatch(context, matchId);
  if (!match) {
    throw new ApiError(NOT_FOUND);
  }
  return match;
}

/** Throws a 404 when `id` belongs to another user's match. */
export async function insertMatch(
  {database, userId, now}: PlayerContext,
  values: Omit<typeof matches.$inferInsert, 'userId' | 'startedAt'>,
): Promise<MatchState> {
  const [match] = await database
    .insert(matches)
    .values({...values, userId, startedAt: now})
    .onConflictDoNothing({target: matches.id})
    .returning();
  if (!match) {
    throw new ApiError(NOT_FOUND);
  }
  return {...match, isAnswerKnown: false};
}

/** Writes the columns that change during play, and returns `match`. */
export async function saveMatch(
  {database}: PlayerContext,
  match: MatchState,
): Promise<MatchState> {
  const {
    id,
    userId,
    mode,
    scope,
    offline,
    questionIds,
    startedAt,
    isAnswerKnown,
    ...changes
  } = match;
  await database
    .update(matches)
    .set(changes)
    .where(eq(matches.id, id))
    .prepare('save_match')
    .execute();
  return match;
}
