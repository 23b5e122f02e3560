import {addDays, type IsoDate} from '../../../time/brazilDate.js';
import type {TmdbClient} from './createTmdbClient.js';
import {changesSchema} from './resourceSchemas.js';

/**
 * Requests one day at a time, because TMDB limits both the date range and the page count.
 * It starts a day before `startDate`, so that consecutive runs overlap.
 */
export async function fetchChangedIds(
  tmdb: TmdbClient,
  mediaType: 'movie' | 'tv' | 'person',
  {startDate, endDate}: {startDate: IsoDate; endDate: IsoDate},
): Promise<number[]> {
  const changedIds = new Set<number>();
  for (let date = startDate; date <= endDate; date = addDays(date, 1)) {
    for (let page = 1, pageCount = 1; page <= pageCount; page++) {
      const changes = await tmdb.fetchResource(
        `${mediaType}/changes`,
        changesSchema,
        {
          start_date: addDays(date, -1),
          end_date: date,
          page,
        },
      );
      changes?.results.forEach(({id}) => changedIds.add(id));
      pageCount = changes?.total_pages ?? 0;
    }
  }
  return [...changedIds];
}
