import {and, eq, isNull} from 'drizzle-orm';
import {partition} from 'es-toolkit';
import type {Database} from '../../db/database.js';
import {titles} from '../../db/schema/catalog.js';
import type {TitleSummary} from '../catalog/titleSummary.js';

const PART_NUMBER = /^[1-9]\d?$/;

/**
 * When `lastWord` is a number, as in "senhor dos aneis 2", moves the movie with
 * that release position in the first item's franchise to the start of `items`.
 */
export async function promoteFranchisePart(
  database: Database,
  items: TitleSummary[],
  lastWord: string,
): Promise<TitleSummary[]> {
  const [firstItem] = items;
  if (!firstItem || !PART_NUMBER.test(lastWord)) {
    return items;
  }
  const franchiseId = database
    .select({id: titles.franchiseId})
    .from(titles)
    .where(eq(titles.id, firstItem.id));
  const [part] = await database
    .select({id: titles.id})
    .from(titles)
    .where(and(eq(titles.franchiseId, franchiseId), isNull(titles.deletedAt)))
    .orderBy(titles.year, titles.releaseDate, titles.id)
    .offset(Number(lastWord) - 1)
    .limit(1);
  return partition(items, item => item.id === part?.id).flat();
}
