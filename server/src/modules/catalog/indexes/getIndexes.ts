import {desc} from 'drizzle-orm';
import {groupBy, sortBy} from 'es-toolkit';
import {facetCounts} from '../../../db/schema/catalogIndexes.js';
import type {Locale} from '../../../i18n/locale.js';
import {listStreamingServices} from '../../streaming-services/listStreamingServices.js';
import {cacheCatalogReader, type CatalogContext} from '../catalogCache.js';
import {toCountry} from '../countries.js';
import {toGenres} from '../genres.js';
import {listTrendingTitles} from '../listTrendingTitles.js';
import type {CatalogIndexes} from './schemas.js';

const FIRST_COUNTRY_CODE = 'BR';

type FacetRow = typeof facetCounts.$inferSelect;

function toGenreEntries(
  rows: FacetRow[],
  locale: Locale,
): CatalogIndexes['genres'] {
  return rows
    .flatMap(({value, titleCount}) =>
      toGenres([Number(value)], locale).map(genre => ({...genre, titleCount})),
    )
    .sort((first, second) => first.name.localeCompare(second.name, locale));
}

function toDecadeEntries(rows: FacetRow[]): CatalogIndexes['decades'] {
  return rows
    .map(({value, titleCount}) => ({decade: Number(value), titleCount}))
    .sort((first, second) => second.decade - first.decade);
}

function toCountryEntries(
  rows: FacetRow[],
  locale: Locale,
): CatalogIndexes['countries'] {
  return sortBy(rows, [row => Number(row.value !== FIRST_COUNTRY_CODE)]).map(
    ({value, titleCount}) => ({...toCountry(value, locale), titleCount}),
  );
}

async function readIndexes(context: CatalogContext): Promise<CatalogIndexes> {
  const {database, locale} = context;
  const [facetRows, streamingServices, trending] = await Promise.all([
    database
      .select()
      .from(facetCounts)
      .orderBy(desc(facetCounts.titleCount), facetCounts.value),
    listStreamingServices(database),
    listTrendingTitles(context),
  ]);
  const {
    genre = [],
    decade = [],
    country = [],
    drama = [],
    dramaCountry = [],
  } = groupBy(facetRows, row => row.facet);
  return {
    genres: toGenreEntries(genre, locale),
    decades: toDecadeEntries(decade),
    countries: toCountryEntries(country, locale),
    dramas: {
      titleCount: drama[0]?.titleCount ?? 0,
      countries: toCountryEntries(dramaCountry, locale),
    },
    streamingServices,
    trending,
  };
}

export const getIndexes = cacheCatalogReader(readIndexes);
