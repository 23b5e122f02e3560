import {and, eq, isNull, sql} from 'drizzle-orm';
import type {Database, Queryable} from '../../db/database.js';
import {memoizePerDatabase} from '../../db/memoizePerDatabase.js';
import {users} from '../../db/schema/accounts.js';
import {ApiError} from '../../http/apiError.js';
import {UNAUTHORIZED} from '../../http/commonErrors.js';

const getLockQuery = memoizePerDatabase(database =>
  database
    .select({id: users.id})
    .from(users)
    .where(
      and(eq(users.id, sql.placeholder('userId')), isNull(users.deletedAt)),
    )
    .for('no key update')
    .prepare('lock_user'),
);

/**
 * Runs `operation` in a transaction that holds the user's row lock. This
 * serializes one user's writes and refuses a write that races account deletion.
 */
export function runUserTransaction<Result>(
  {database, userId}: {database: Database; userId: string},
  operation: (transaction: Queryable) => Promise<Result>,
): Promise<Result> {
  return database.transaction(async transaction => {
    const [user] = await getLockQuery(transaction).execute({userId});
    if (!user) {
      throw new ApiError(UNAUTHORIZED);
    }
    return operation(transaction);
  });
}
