import {sortBy} from 'es-toolkit';
import type {Locale} from '../../i18n/locale.js';
import type {Video} from './catalogTypes.js';

export const VIDEO_TYPES = [
  'trailer',
  'teaser',
  'clip',
  'behindTheScenes',
] as const;

/** Orders by language (`locale`, English, any other), then as in `VIDEO_TYPES`. */
export function sortVideos(videos: Video[], locale: Locale): Video[] {
  return sortBy(videos, [
    video => Number(video.language !== locale),
    video => Number(video.language !== 'en'),
    video => VIDEO_TYPES.indexOf(video.type),
  ]);
}
