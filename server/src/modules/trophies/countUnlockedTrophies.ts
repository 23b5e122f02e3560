import {eq} from 'drizzle-orm';
import type {Queryable} from '../../db/database.js';
import {userTrophies} from '../../db/schema/trophies.js';

export async function countUnlockedTrophies(
  database: Queryable,
  userId: string,
): Promise<number> {
  return database.$count(userTrophies, eq(userTrophies.userId, userId));
}
