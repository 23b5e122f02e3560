import {eq, getTableColumns, sql, type SQL} from 'drizzle-orm';
import type {PgTable} from 'drizzle-orm/pg-core';
import {invariant, mapValues, omit} from 'es-toolkit';
import {buildSelectList} from '../../db/buildSelectList.js';
import type {Queryable} from '../../db/database.js';
import {formatIsoTime} from '../../db/formatIsoTime.js';
import {memoizePerDatabase} from '../../db/memoizePerDatabase.js';
import {users} from '../../db/schema/accounts.js';
import {matches} from '../../db/schema/matches.js';
import {rankingEntries} from '../../db/schema/rankings.js';
import {USER_TABLES} from './userTables.js';

/** `userId` repeats the account's id, and `tokenHash` derives from a credential. */
const OMITTED_FIELDS = ['userId', 'tokenHash'] as const;

function selectUserRows(
  table: PgTable,
  overrides: Record<string, SQL> = {},
): SQL<object[]> {
  const fields = mapValues(
    omit(getTableColumns(table), OMITTED_FIELDS),
    column => (column.dataType === 'date' ? formatIsoTime(column) : column),
  );
  // Converting whole rows takes a quarter less time than `selectJsonArray`.
  return sql`to_json(ARRAY(
    SELECT exported FROM (SELECT ${buildSelectList({...fields, ...overrides})} FROM ${table} WHERE user_id = users.id) exported
  ))`;
}

const getRowsQuery = memoizePerDatabase(database =>
  database
    .select({
      ...mapValues({...USER_TABLES, rankingEntries}, table =>
        selectUserRows(table),
      ),
      // A question's id can reveal its answer, so only those of answered questions are returned.
      matches: selectUserRows(matches, {
        questionIds: sql`${matches.questionIds}[:jsonb_array_length(${matches.answers})]`,
      }),
    })
    .from(users)
    .where(eq(users.id, sql.placeholder('userId')))
    .prepare('get_user_rows'),
);

/** Returns the user's rows of every table from one snapshot, keyed by the export's section. */
export async function getUserRows(
  database: Queryable,
  userId: string,
): Promise<Record<string, object[]>> {
  const [rowsBySection] = await getRowsQuery(database).execute({userId});
  invariant(rowsBySection, `userId ${userId} does not exist`);
  return rowsBySection;
}
