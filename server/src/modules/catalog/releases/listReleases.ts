import {readOffsetPage} from '../../../http/paging.js';
import {getWeekRange, toBrazilDate} from '../../../time/brazilDate.js';
import type {CatalogContext} from '../catalogCache.js';
import {listReleasesBetween} from './listReleasesBetween.js';
import type {ReleasePage, ReleaseQuery} from './schemas.js';

const PAGE_SIZE = 40;

export async function listReleases(
  context: CatalogContext,
  {cursor, sort}: ReleaseQuery,
): Promise<ReleasePage> {
  const week = getWeekRange(toBrazilDate(context.now));
  const page = await readOffsetPage(cursor, PAGE_SIZE, range =>
    listReleasesBetween(context, {...week, ...range, sort}),
  );
  return {...week, ...page};
}
