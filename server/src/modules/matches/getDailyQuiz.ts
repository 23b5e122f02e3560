import {and, eq, sql} from 'drizzle-orm';
import {z} from 'zod';
import {memoizePerDatabase} from '../../db/memoizePerDatabase.js';
import {matches} from '../../db/schema/matches.js';
import {toBrazilTime} from '../../time/brazilDate.js';
import type {PlayerContext} from '../progress/getProgress.js';
import {matchCountColumns} from './matchCountColumns.js';
import {DEFAULT_QUESTION_COUNT} from './matchRules.js';

export const dailyQuizSchema = z
  .object({
    date: z.iso.date(),
    endsAt: z.iso.datetime().describe('When the next daily quiz opens.'),
    state: z
      .enum(['unplayed', 'paused', 'finished'])
      .meta({id: 'DailyQuizState'}),
    matchId: z.string().nullable(),
    questionCount: z.int(),
    answeredCount: z.int(),
    correctCount: z.int(),
    score: z.int(),
  })
  .meta({id: 'DailyQuiz'});

type DailyQuiz = z.infer<typeof dailyQuizSchema>;

const getMatchQuery = memoizePerDatabase(database =>
  database
    .select({
      matchId: matches.id,
      status: matches.status,
      ...matchCountColumns,
      correctCount: matches.correctCount,
      score: matches.score,
    })
    .from(matches)
    .where(
      and(
        eq(matches.userId, sql.placeholder('userId')),
        eq(matches.date, sql.placeholder('date')),
        eq(matches.mode, 'daily'),
      ),
    )
    .prepare('get_daily_match_summary'),
);

export async function getDailyQuiz({
  database,
  userId,
  now,
}: PlayerContext): Promise<DailyQuiz> {
  const time = toBrazilTime(now);
  const quiz = {
    date: time.toISODate(),
    endsAt: time.plus({days: 1}).startOf('day').toJSDate().toISOString(),
  };
  const [match] = await getMatchQuery(database).execute({
    userId,
    date: quiz.date,
  });
  if (!match) {
    return {
      ...quiz,
      state: 'unplayed',
      matchId: null,
      questionCount: DEFAULT_QUESTION_COUNT,
      answeredCount: 0,
      correctCount: 0,
      score: 0,
    };
  }
  const {status, ...summary} = match;
  return {
    ...quiz,
    ...summary,
    state: status === 'active' ? 'paused' : 'finished',
  };
}
