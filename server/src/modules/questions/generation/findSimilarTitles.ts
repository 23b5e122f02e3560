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

function calculateLanguageDistance(
  language: string,
  otherLanguage: string,
): number {
  if (language === otherLanguage) {
    return 0;
  }
  const isOtherRegion =
    ASIAN_LANGUAGES.has(language) !== ASIAN_LANGUAGES.has(otherLanguage);
  return (
    DISTANCE_WEIGHTS.language +
    (isOtherRegion ? DISTANCE_WEIGHTS.languageRegion : 0)
  );
}

function calculateDistance(title: TitleFacts, other: TitleFacts): number {
  const sharedGenreCount = title.genreIds.reduce(
    (count, id) => (other.genreIds.includes(id) ? count + 1 : count),
    0,
  );
  const genreCount = Math.max(1, title.genreIds.length, other.genreIds.length);
  const sharesGenreOrDecade =
    sharedGenreCount > 0 || getDecade(title) === getDecade(other);
  return (
    (title.type === other.type ? 0 : DISTANCE_WEIGHTS.type) +
    calculateLanguageDistance(title.originalLanguage, other.originalLanguage) +
    (title.isAnimation === other.isAnimation ? 0 : DISTANCE_WEIGHTS.animation) +
    (sharesGenreOrDecade ? 0 : DISTANCE_WEIGHTS.genreAndDecade) +
    DISTANCE_WEIGHTS.genres * (1 - sharedGenreCount / genreCount) +
    (title.countryCodes[0] === other.countryCodes[0]
      ? 0
      : DISTANCE_WEIGHTS.country) +
    DISTANCE_WEIGHTS.perYear * Math.abs(title.year - other.year) +
    DISTANCE_WEIGHTS.perVoteDoubling *
      Math.abs(Math.log2(title.weightedVoteCount / other.weightedVoteCount))
  );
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
