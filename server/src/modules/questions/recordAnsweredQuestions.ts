import {sql} from 'drizzle-orm';
import type {Queryable} from '../../db/database.js';
import {memoizePerDatabase} from '../../db/memoizePerDatabase.js';
import {answeredQuestions} from '../../db/schema/questions.js';

const getInsertQuery = memoizePerDatabase(database =>
  database
    .insert(answeredQuestions)
    .select(
      sql`SELECT ${sql.placeholder('userId')}::uuid, unnest(${sql.placeholder('questionIds')}::text[])`,
    )
    .onConflictDoNothing()
    .prepare('record_answered_questions'),
);

export async function recordAnsweredQuestions(
  queryable: Queryable,
  userId: string,
  questionIds: string[],
): Promise<void> {
  if (questionIds.length === 0) {
    return;
  }
  await getInsertQuery(queryable).execute({userId, questionIds});
}
