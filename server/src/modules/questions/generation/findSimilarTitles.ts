import {sum} from 'es-toolkit';
import type {TitleFacts} from './loadTitleFacts.js';

const SIMILAR_TITLE_COUNT = 60;

const ASIAN_LANGUAGES = new Set(['ko', 'ja', 'zh', 'cn', 'th']);

const DISTANCE_WEIGHTS = {
  type: 30,
  language: 25,
  languageRegion: 20,
  animation: 15,
  genreAndDecade: 10,
  genres: 6,
  country: 2,
  perYear: 0.2,
  perVoteDoubling: 1,
};

export function getDecade({year}: TitleFacts): number {
  return year - (year % 10);
}

function calculateDistance(title: TitleFacts, other: TitleFacts): number {
  const sharedGenreCount = title.genreIds.filter(id =>
    other.genreIds.includes(id),
  ).length;
  const genreCount = Math.max(1, title.genreIds.length, other.genreIds.length);
  return sum([
    DISTANCE_WEIGHTS.type * Number(title.type !== other.type),
    DISTANCE_WEIGHTS.language *
      Number(title.originalLanguage !== other.originalLanguage),
    DISTANCE_WEIGHTS.languageRegion *
      Number(
        ASIAN_LANGUAGES.has(title.originalLanguage) !==
          ASIAN_LANGUAGES.has(other.originalLanguage),
      ),
    DISTANCE_WEIGHTS.animation *
      Number(title.isAnimation !== other.isAnimation),
    DISTANCE_WEIGHTS.genreAndDecade *
      Number(sharedGenreCount === 0 && getDecade(title) !== getDecade(other)),
    DISTANCE_WEIGHTS.genres * (1 - sharedGenreCount / genreCount),
    DISTANCE_WEIGHTS.country *
      Number(title.countryCodes[0] !== other.countryCodes[0]),
    DISTANCE_WEIGHTS.perYear * Math.abs(title.year - other.year),
    DISTANCE_WEIGHTS.perVoteDoubling *
      Math.abs(Math.log2(title.weightedVoteCount / other.weightedVoteCount)),
  ]);
}

/** Returns the `candidates` that give the most plausible distractors for `title`, the closest first. */
export function findSimilarTitles(
  title: TitleFacts,
  candidates: TitleFacts[],
): TitleFacts[] {
  return candidates
    .filter(other => other.id !== title.id && other.hasLatinName)
    .map(other => ({other, distance: calculateDistance(title, other)}))
    .sort((first, second) => first.distance - second.distance)
    .slice(0, SIMILAR_TITLE_COUNT)
    .map(({other}) => other);
}
