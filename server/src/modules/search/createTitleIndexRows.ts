import {uniq} from 'es-toolkit';
import type {TitleRow} from '../../db/schema/catalog.js';
import type {browseEntries, titleDocuments} from '../../db/schema/search.js';
import {toFilterTokens} from './filterTokens.js';
import {normalizeName} from './normalizeName.js';
import {joinSpellings} from './spellings.js';

/**
 * Fame is measured in movie votes. Popularity lifts a new title that has no
 * votes yet. On TMDB, series get fewer votes than movies and far higher popularity.
 */
const FAME_WEIGHTS = {
  movie: {vote: 1, popularity: 5},
  series: {vote: 1.5, popularity: 1},
};
const FAME_KEY_LENGTH = 9;
const NAME_KEY_LENGTH = 60;

type IndexedTitle = Pick<
  TitleRow,
  | 'id'
  | 'type'
  | 'isDrama'
  | 'name'
  | 'originalName'
  | 'year'
  | 'releaseDate'
  | 'genreIds'
  | 'countryCodes'
  | 'popularity'
  | 'voteCount'
  | 'franchiseId'
>;

interface TitleSource {
  title: IndexedTitle;
  alternativeNames: string[] | null;
  streamingServiceIds: string[];
}

interface TitleIndexRows {
  document: typeof titleDocuments.$inferSelect;
  browseEntry: typeof browseEntries.$inferSelect;
}

function calculateFame({type, voteCount, popularity}: IndexedTitle): number {
  const weights = FAME_WEIGHTS[type];
  return Math.round(voteCount * weights.vote + popularity * weights.popularity);
}

function listFilterTokens({title, streamingServiceIds}: TitleSource): string[] {
  const {type, year, franchiseId} = title;
  return uniq([
    ...toFilterTokens({
      type,
      year,
      decade: year && year - (year % 10),
      franchiseId,
    }),
    ...toFilterTokens({type: title.isDrama ? 'drama' : null}),
    ...title.genreIds.flatMap(genre => toFilterTokens({genre})),
    ...title.countryCodes.flatMap(country => toFilterTokens({country})),
    ...streamingServiceIds.flatMap(streamingServiceId =>
      toFilterTokens({streamingServiceId}),
    ),
  ]);
}

export function createTitleIndexRows(source: TitleSource): TitleIndexRows {
  const {id, name, originalName, year, releaseDate} = source.title;
  const names = [
    ...Object.values(name),
    originalName,
    ...(source.alternativeNames ?? []),
  ];
  const fame = calculateFame(source.title);
  const filterTokens = listFilterTokens(source);
  const date = year && `${year}${releaseDate?.slice('YYYY'.length) ?? ''}`;
  // Two spaces sort "Rocky" before "Rocky Balboa" whatever their ids are.
  const toNameKey = (text: string): string =>
    `${normalizeName(text).slice(0, NAME_KEY_LENGTH).toWellFormed()}  ${id}`;
  return {
    document: {id, fame, names: joinSpellings(uniq(names))},
    browseEntry: {
      id,
      filterTokens,
      fameKey: `${String(fame).padStart(FAME_KEY_LENGTH, '0')} ${id}`,
      // An undated title comes last in both directions.
      newestKey: `${date ?? '0000'} ${id}`,
      oldestKey: `${date ?? '9999'} ${id}`,
      ptNameKey: toNameKey(name.pt),
      enNameKey: toNameKey(name.en),
      esNameKey: toNameKey(name.es),
    },
  };
}
