import {and, eq, getTableName, sql} from 'drizzle-orm';
import type {PgColumn, PgTable} from 'drizzle-orm/pg-core';
import {memoize} from 'es-toolkit';
import type {Queryable} from '../../db/database.js';
import {memoizePerDatabase} from '../../db/memoizePerDatabase.js';

type UserTitleTable = PgTable & {userId: PgColumn; titleId: PgColumn};

const getQueryFactory = memoize((table: UserTitleTable) =>
  memoizePerDatabase(database => {
    // LIMIT forces one index lookup per title. A generic plan for `= any()`
    // can compare each of the user's rows with each id.
    const row = database
      .select()
      .from(table)
      .where(
        and(
          eq(table.userId, sql.placeholder('userId')),
          eq(table.titleId, sql`edited_id`),
        ),
      )
      .limit(1)
      .as('row');
    return database
      .select()
      .from(
        sql`json_array_elements_text(${sql.placeholder('titleIds')}) edited_id`,
      )
      .crossJoinLateral(row)
      .prepare(`get_edited_${getTableName(table)}`);
  }),
);

/** Returns the user's stored rows that `edits` name, keyed by title id. */
export async function getEditedRows<Table extends UserTitleTable>(
  queryable: Queryable,
  table: Table,
  userId: string,
  edits: {titleId: string}[],
): Promise<Record<string, Table['$inferSelect']>> {
  if (edits.length === 0) {
    return {};
  }
  const getQuery = getQueryFactory(table);
  const results = await getQuery(queryable).execute({
    userId,
    titleIds: JSON.stringify(edits.map(edit => edit.titleId)),
  });
  return Object.fromEntries(results.map(({row}) => [row.titleId, row]));
}
