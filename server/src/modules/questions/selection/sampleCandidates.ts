import {sql} from 'drizzle-orm';
import type {Queryable} from '../../../db/database.js';
import type {QuestionRow} from '../../../db/schema/questions.js';
import type {QuestionFilter} from './questionFilters.js';

const MIN_TITLE_SAMPLE_SIZE = 20;
const MAX_TITLE_SAMPLE_SIZE = 500;
const MIN_CANDIDATE_COUNT = 100;
const CANDIDATES_PER_QUESTION = 3;

export type Candidate = Pick<
  QuestionRow,
  'id' | 'template' | 'titleId' | 'options' | 'correctIndex'
> & {
  isAnswered: boolean;
};

interface SampleRequest {
  filter: QuestionFilter;
  count: number;
  /** The same `seed` gives the same sample of the same bank. */
  seed: string;
  userId: string | null;
}

async function queryCandidates(
  queryable: Queryable,
  {filter, count, seed, userId}: SampleRequest,
  titleCount: number,
): Promise<Candidate[]> {
  // `OFFSET 0` and the scalar subquery force index lookups per sampled row, whatever the planner estimates.
  const {rows} = await queryable.execute<Candidate>(sql`
    WITH sampled_titles AS (
      SELECT shuffled.title_id
      FROM (SELECT title_id FROM (${filter.titleIdQuery}) scope ORDER BY hashtext(title_id || ${seed})) shuffled
      WHERE EXISTS (SELECT FROM questions WHERE title_id = shuffled.title_id AND ${filter.condition} OFFSET 0)
      LIMIT ${titleCount}
    )
    SELECT id, template, title_id AS "titleId", options, correct_index AS "correctIndex",
      (SELECT true FROM answered_questions WHERE user_id = ${userId} AND question_id = questions.id) IS NOT NULL AS "isAnswered"
    FROM questions
    WHERE title_id = ANY(ARRAY(SELECT title_id FROM sampled_titles)) AND ${filter.condition}
    ORDER BY "isAnswered", hashtext(id || ${seed})
    LIMIT ${Math.max(MIN_CANDIDATE_COUNT, count * CANDIDATES_PER_QUESTION)}
  `);
  return rows;
}

/** Returns shuffled questions from a sample of titles, which grows when it has fewer than `count` unanswered ones. */
export async function sampleCandidates(
  queryable: Queryable,
  request: SampleRequest,
): Promise<Candidate[]> {
  const candidates = await queryCandidates(
    queryable,
    request,
    Math.max(MIN_TITLE_SAMPLE_SIZE, request.count),
  );
  const unansweredCount = candidates.filter(
    ({isAnswered}) => !isAnswered,
  ).length;
  return unansweredCount >= request.count
    ? candidates
    : queryCandidates(queryable, request, MAX_TITLE_SAMPLE_SIZE);
}
