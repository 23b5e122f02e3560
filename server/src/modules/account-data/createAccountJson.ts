import {eq} from 'drizzle-orm';
import type {Queryable} from '../../db/database.js';
import {matches, type MatchRow} from '../../db/schema/matches.js';
import {rankingEntries} from '../../db/schema/rankings.js';
import type {RequestContext} from '../../http/defineRoute.js';
import {getAccount} from '../account/getAccount.js';
import {listHistoryTitles} from './listHistoryTitles.js';
import {USER_TABLES} from './userTables.js';

/** `userId` repeats the account's id, and `tokenHash` derives from a credential. */
const OMITTED_FIELDS = ['userId', 'tokenHash'];

/** A question's id can reveal its answer, so only those of answered questions are returned. */
async function listMatches(
  database: Queryable,
  userId: string,
): Promise<MatchRow[]> {
  const rows = await database
    .select()
    .from(matches)
    .where(eq(matches.userId, userId));
  return rows.map(match => ({
    ...match,
    questionIds: match.questionIds.slice(0, match.answers.length),
  }));
}

export async function createAccountJson(
  context: RequestContext,
): Promise<string> {
  const {database, userId, now} = context;
  const sections: Record<string, unknown> = {
    exportedAt: now,
    account: (await getAccount(context, userId)).user,
    titles: await listHistoryTitles(context),
  };
  for (const [name, table] of Object.entries({
    ...USER_TABLES,
    rankingEntries,
  })) {
    sections[name] =
      table === matches
        ? await listMatches(database, userId)
        : await database.select().from(table).where(eq(table.userId, userId));
  }
  return JSON.stringify(
    sections,
    (field, value: unknown) =>
      OMITTED_FIELDS.includes(field) ? undefined : value,
    2,
  );
}
