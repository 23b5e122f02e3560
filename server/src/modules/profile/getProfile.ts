import {invariant} from 'es-toolkit';
import type {RequestContext} from '../../http/defineRoute.js';
import type {Locale} from '../../i18n/locale.js';
import {parseIsoDate, toBrazilDate} from '../../time/brazilDate.js';
import {toTitleSummary} from '../catalog/titleSummary.js';
import {getProgress} from '../progress/getProgress.js';
import {MATCH_COUNT_METRIC_ID} from '../trophies/definitions/volumeMetrics.js';
import {describeTrophies} from '../trophies/describeTrophies.js';
import {findBestGenres, getOverallAccuracy} from './accuracy.js';
import {getProfileQuery, type ProfileListRow} from './profileQuery.js';
import type {Profile, ProfileList} from './schemas.js';

const HEAT_MAP_WEEK_COUNT = 26;

function toProfileList(
  {count, recentItems}: ProfileListRow,
  locale: Locale,
): ProfileList {
  return {
    count,
    recentItems: recentItems.map(({title, stars}) => ({
      title: toTitleSummary(title, locale),
      stars,
    })),
  };
}

export async function getProfile(context: RequestContext): Promise<Profile> {
  const {database, userId, locale, now} = context;
  const today = toBrazilDate(now);
  const startDate = parseIsoDate(today)
    .startOf('week')
    .minus({weeks: HEAT_MAP_WEEK_COUNT - 1})
    .toISODate();
  const [[row], progress] = await Promise.all([
    getProfileQuery(database).execute({userId, startDate, today}),
    getProgress(context),
  ]);
  invariant(row, `userId ${userId} does not exist`);
  return {
    displayName: row.displayName,
    progress,
    accuracy: getOverallAccuracy(row.counterValues),
    matchCount: row.counterValues[MATCH_COUNT_METRIC_ID] ?? 0,
    heatMap: {startDate, matchCounts: row.matchCounts},
    bestGenres: findBestGenres(row.counterValues, locale),
    ratings: toProfileList(row.ratings, locale),
    watched: toProfileList(row.watched, locale),
    favorites: toProfileList(row.favorites, locale),
    trophyCount: row.trophyCount,
    latestTrophies: describeTrophies(row.latestTrophyIds, locale),
  };
}
