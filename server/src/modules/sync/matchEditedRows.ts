import {and, eq, type SQL} from 'drizzle-orm';
import type {PgColumn} from 'drizzle-orm/pg-core';
import {equalsAny} from '../../db/bulkQueries.js';

/** Returns the condition for the user's rows that `edits` name. */
export function matchEditedRows(
  table: {userId: PgColumn; titleId: PgColumn},
  userId: string,
  edits: {titleId: string}[],
): SQL | undefined {
  const titleIds = edits.map(edit => edit.titleId);
  return and(eq(table.userId, userId), equalsAny(table.titleId, titleIds));
}
