import {eq, gt, sql} from 'drizzle-orm';
import {franchises} from '../../../db/schema/catalog.js';
import {rankedFranchises} from '../../../db/schema/catalogIndexes.js';
import {readOffsetPage} from '../../../http/paging.js';
import type {CatalogContext} from '../catalogCache.js';
import {memoizePerDatabase} from '../../../db/memoizePerDatabase.js';
import type {FranchisePage} from './schemas.js';

const PAGE_SIZE = 20;

const getFranchisesQuery = memoizePerDatabase(database =>
  database
    .select({
      id: franchises.id,
      name: franchises.name,
      backdropPath: rankedFranchises.backdropPath,
      titleCount: rankedFranchises.titleCount,
      startYear: rankedFranchises.startYear,
      endYear: rankedFranchises.endYear,
    })
    .from(rankedFranchises)
    .innerJoin(franchises, eq(franchises.id, rankedFranchises.franchiseId))
    .where(gt(rankedFranchises.position, sql.placeholder('offset')))
    .orderBy(rankedFranchises.position)
    .limit(sql.placeholder('limit'))
    .prepare('list_franchises'),
);

export function listFranchises(
  {database, locale}: CatalogContext,
  cursor?: string,
): Promise<FranchisePage> {
  return readOffsetPage(cursor, PAGE_SIZE, async range => {
    const rows = await getFranchisesQuery(database).execute(range);
    return rows.map(row => ({...row, name: row.name[locale]}));
  });
}
