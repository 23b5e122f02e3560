import {randomUUID} from 'node:crypto';
import type {Queryable} from '../../db/database.js';
import {mixQuestions} from './selection/mixQuestions.js';
import {
  buildQuestionFilter,
  type FilterOptions,
} from './selection/questionFilters.js';
import {sampleCandidates} from './selection/sampleCandidates.js';

/** Returns `count` distinct question ids in playing order, or fewer when the scope has fewer. */
export async function selectQuestionIds(
  queryable: Queryable,
  options: FilterOptions & {count: number},
): Promise<string[]> {
  const {userId, count} = options;
  const candidates = await sampleCandidates(queryable, {
    filter: buildQuestionFilter(options),
    count,
    seed: randomUUID(),
    userId,
  });
  return mixQuestions(candidates, count).map(({id}) => id);
}
