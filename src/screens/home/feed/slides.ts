import type {Genre, Home, TitleSummary} from '@/services/api/generated/api';

const BACKDROP_SLIDE_COUNT = 5;

export interface Slide {
  title: TitleSummary;
  genres: Genre[];
  /** Null for a slide that has only a backdrop. */
  youtubeKey: string | null;
}

/** Returns the trailers, or the backdrops of trending titles when there are none. */
export function listSlides({trailers, trending}: Home): Slide[] {
  if (trailers.length > 0) {
    return trailers;
  }
  return trending
    .filter(title => title.backdropPath !== null)
    .slice(0, BACKDROP_SLIDE_COUNT)
    .map(title => ({title, genres: [], youtubeKey: null}));
}

/** Returns every slide in playing order, from the one after `slide` around to `slide` itself. */
export function listSlidesAfter(slides: Slide[], slide: Slide): Slide[] {
  const nextIndex = slides.indexOf(slide) + 1;
  return [...slides.slice(nextIndex), ...slides.slice(0, nextIndex)];
}
