import {and, isNull} from 'drizzle-orm';
import {intersection} from 'es-toolkit';
import {equalsAny} from '../../../db/bulkQueries.js';
import type {Queryable} from '../../../db/database.js';
import {titles} from '../../../db/schema/catalog.js';

/** Keeps the ids of stored titles that are not deleted, in their order. */
export async function filterStoredTitleIds(
  queryable: Queryable,
  titleIds: string[],
): Promise<string[]> {
  const rows = await queryable
    .select({id: titles.id})
    .from(titles)
    .where(and(equalsAny(titles.id, titleIds), isNull(titles.deletedAt)));
  return intersection(
    titleIds,
    rows.map(({id}) => id),
  );
}
