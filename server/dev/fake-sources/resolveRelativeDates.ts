import {addDays, type IsoDate} from '../../src/time/brazilDate.js';
import type {SampleTitle} from '../sample-catalog/sampleSchemas.js';

const INVENTED_EPISODE_COUNT = 8;

/** Gives an invented title its release dates, and an invented series its first season. */
export function resolveRelativeDates(
  title: SampleTitle,
  today: IsoDate,
): SampleTitle {
  if (title.releaseOffsetDays === undefined) {
    return title;
  }
  const releaseDate = addDays(today, title.releaseOffsetDays);
  const firstSeason = {
    seasonNumber: 1,
    airDate: releaseDate,
    episodeCount: INVENTED_EPISODE_COUNT,
    episodes: [],
  };
  return {
    ...title,
    releaseDate,
    releaseDateBR: releaseDate,
    seasons: title.id.startsWith('series:') ? [firstSeason] : [],
  };
}
