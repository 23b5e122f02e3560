import {and, not} from 'drizzle-orm';
import type {Queryable} from '../../db/database.js';
import {questions} from '../../db/schema/questions.js';
import type {IsoDate} from '../../time/brazilDate.js';
import {mixQuestions} from './selection/mixQuestions.js';
import {buildPoolQuery, isActiveFact} from './selection/questionFilters.js';
import {sampleCandidates} from './selection/sampleCandidates.js';

const DAILY_QUESTION_COUNT = 10;

/** The result depends on `date` and on the bank, so the caller stores it. A small bank can give fewer than 10. */
export async function selectDailyQuestionIds(
  queryable: Queryable,
  date: IsoDate,
): Promise<string[]> {
  const candidates = await sampleCandidates(queryable, {
    filter: {
      titleIdQuery: buildPoolQuery('daily'),
      condition: and(isActiveFact, not(questions.isInPracticePack)),
    },
    count: DAILY_QUESTION_COUNT,
    seed: date,
    userId: null,
  });
  return mixQuestions(candidates, DAILY_QUESTION_COUNT).map(({id}) => id);
}
