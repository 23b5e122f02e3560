import {addDays, getWeekRange, toBrazilDate} from '../../time/brazilDate.js';
import {
  cacheCatalogReader,
  type CatalogContext,
} from '../catalog/catalogCache.js';
import {listTrendingTitles} from '../catalog/listTrendingTitles.js';
import {listBirthdays} from '../catalog/people/listBirthdays.js';
import {listReleasesBetween} from '../catalog/releases/listReleasesBetween.js';
import {listStreamingServices} from '../streaming-services/listStreamingServices.js';
import {listTrailers} from './listTrailers.js';
import type {Home} from './schemas.js';

const WEEK_RELEASE_COUNT = 15;
const TODAY_RELEASE_COUNT = 10;
const STREAMING_SERVICE_COUNT = 15;
/** A title is current from this many days before its release to as many after. */
const CURRENT_RELEASE_DAYS = 30;
const CURRENT_RELEASE_COUNT = 20;

type CatalogSections = Pick<
  Home,
  | 'date'
  | 'trailers'
  | 'weekReleases'
  | 'todayReleases'
  | 'trending'
  | 'birthdays'
  | 'streamingServices'
>;

async function readCatalogSections(
  context: CatalogContext,
): Promise<CatalogSections> {
  const date = toBrazilDate(context.now);
  const [
    currentReleases,
    weekReleases,
    todayReleases,
    trending,
    birthdays,
    streamingServices,
  ] = await Promise.all([
    listReleasesBetween(context, {
      startDate: addDays(date, -CURRENT_RELEASE_DAYS),
      endDate: addDays(date, CURRENT_RELEASE_DAYS),
      limit: CURRENT_RELEASE_COUNT,
    }),
    listReleasesBetween(context, {
      ...getWeekRange(date),
      limit: WEEK_RELEASE_COUNT,
    }),
    listReleasesBetween(context, {
      startDate: date,
      endDate: date,
      limit: TODAY_RELEASE_COUNT,
    }),
    listTrendingTitles(context),
    listBirthdays(context.database, date),
    listStreamingServices(context.database),
  ]);
  return {
    date,
    trailers: await listTrailers(context, [...currentReleases, ...trending]),
    weekReleases,
    todayReleases,
    trending,
    birthdays,
    streamingServices: streamingServices.slice(0, STREAMING_SERVICE_COUNT),
  };
}

/** The sections of Home that are the same for every user. */
export const getCatalogSections = cacheCatalogReader(readCatalogSections);
