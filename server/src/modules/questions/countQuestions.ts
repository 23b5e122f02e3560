import {sql, type SQL} from 'drizzle-orm';
import type {Queryable} from '../../db/database.js';
import type {QuizScope} from './schemas.js';
import {
  buildQuestionFilter,
  type QuestionFilter,
} from './selection/questionFilters.js';

export const MAX_QUESTION_COUNT = 200;

export function buildCountQuery({
  titleIdQuery,
  condition,
}: QuestionFilter): SQL {
  // `OFFSET 0` forces one index lookup per title, so the scan stops at the limit.
  return sql`
    SELECT count(*)::int AS "questionCount" FROM (
      SELECT FROM (${titleIdQuery}) scope,
        LATERAL (SELECT FROM questions WHERE title_id = scope.title_id AND ${condition} OFFSET 0) question
      LIMIT ${MAX_QUESTION_COUNT}
    ) capped`;
}

/** Returns how many questions a match in `scope` can have, at most `MAX_QUESTION_COUNT`. */
export async function countQuestions(
  queryable: Queryable,
  scope: QuizScope | null,
  userId: string,
): Promise<number> {
  const {rows} = await queryable.execute<{questionCount: number}>(
    buildCountQuery(buildQuestionFilter({userId, scope})),
  );
  return rows[0]?.questionCount ?? 0;
}
