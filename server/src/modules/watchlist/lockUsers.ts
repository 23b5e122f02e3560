import {equalsAny} from '../../db/bulkQueries.js';
import type {Queryable} from '../../db/database.js';
import {users} from '../../db/schema/accounts.js';

/** Takes the row locks of `runUserTransaction`. The id order prevents deadlocks. */
export async function lockUsers(
  transaction: Queryable,
  userIds: string[],
): Promise<void> {
  await transaction
    .select({id: users.id})
    .from(users)
    .where(equalsAny(users.id, userIds))
    .orderBy(users.id)
    .for('no key update');
}
