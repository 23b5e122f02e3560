import {z} from 'zod';
import type {RequestContext} from '../../http/defineRoute.js';
import {titleSummarySchema} from '../catalog/titleSummary.js';
import {getProgress} from '../progress/getProgress.js';
import {progressSchema} from '../progress/schemas.js';
import {getRankingStrip} from '../rankings/getRankingStrip.js';
import {getPeriodKeys} from '../rankings/periods.js';
import {countUnlockedTrophies} from '../trophies/countUnlockedTrophies.js';
import {dailyQuizSchema, getDailyQuiz} from './getDailyQuiz.js';
import {getPosterTitles} from './getPosterTitles.js';
import {
  getUnfinishedMatch,
  unfinishedMatchSchema,
} from './getUnfinishedMatch.js';

export const playHubSchema = z
  .object({
    progress: progressSchema,
    dailyQuiz: dailyQuizSchema,
    unfinishedMatch: unfinishedMatchSchema.nullable(),
    weeklyPosition: z
      .int()
      .nullable()
      .describe('Null while the user has no points this week.'),
    unlockedTrophyCount: z.int(),
    posterTitles: z
      .array(titleSummarySchema)
      .describe("Up to two decorative titles that are not in today's quiz."),
  })
  .meta({id: 'PlayHub'});

export async function getPlayHub(
  context: RequestContext,
): Promise<z.infer<typeof playHubSchema>> {
  const [
    progress,
    dailyQuiz,
    unfinishedMatch,
    {currentUser},
    unlockedTrophyCount,
    posterTitles,
  ] = await Promise.all([
    getProgress(context),
    getDailyQuiz(context),
    getUnfinishedMatch(context),
    getRankingStrip(context, getPeriodKeys(context.now).weekly),
    countUnlockedTrophies(context.database, context.userId),
    getPosterTitles(context),
  ]);
  return {
    progress,
    dailyQuiz,
    unfinishedMatch,
    weeklyPosition: currentUser?.position ?? null,
    unlockedTrophyCount,
    posterTitles,
  };
}
