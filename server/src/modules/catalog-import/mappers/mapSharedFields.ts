import {difference, union, uniq} from 'es-toolkit';
import type {LocalizedText} from '../../../i18n/locale.js';
import type {IsoDate} from '../../../time/brazilDate.js';
import {formatTitleId, type TitleType} from '../tmdb/titleIds.js';
import type {TmdbTitle} from '../tmdb/titleSchemas.js';
import {mapGenreIds} from './mapGenreIds.js';
import {mapOffers} from './mapOffers.js';
import {mapVideos} from './mapVideos.js';
import {
  collectTranslations,
  findTextInLanguage,
  resolveOptionalText,
  resolveTitleName,
  type TextByLanguage,
} from './resolveText.js';
import type {TitleRecord} from './titleRecord.js';

/** TMDB's code for "no language". */
const UNKNOWN_LANGUAGE = 'xx';
/** From the least to the most restrictive. */
const AGE_RATINGS = ['L', '6', '10', '12', '14', '16', '18'];
const ALTERNATIVE_NAME_COUNTRY_CODES = ['BR', 'US', 'GB', 'MX', 'ES'];
const SEARCHABLE_LANGUAGE_TAG = /^(pt-BR|en-|es-)/;
const MAX_ALTERNATIVE_NAMES = 10;
const MAX_GALLERY_IMAGES = 12;

/** The values that TMDB keeps under different keys for movies and series. */
interface TypeSpecificFields {
  type: TitleType;
  name: string | null;
  originalName: string;
  releaseDate: IsoDate | null;
  ageRatings: (string | null)[];
  alternativeTitles: {iso_3166_1: string; title: string}[];
}

/** Maps what movies and series have in common; the other fields are empty. */
export function mapSharedFields(
  source: TmdbTitle,
  fields: TypeSpecificFields,
): TitleRecord {
  const {type, originalName, releaseDate} = fields;
  const originalLanguage = source.original_language ?? UNKNOWN_LANGUAGE;
  const translatedNames = collectNames(source, fields);
  const name = resolveTitleName(
    translatedNames,
    originalName,
    originalLanguage,
  );
  const countryCodes = uniq(
    source.origin_country.length > 0
      ? source.origin_country
      : source.production_countries.map(country => country.iso_3166_1),
  );
  const synopses = addResponseText(
    collectTranslations(source.translations, 'overview'),
    source.overview,
  );
  const alternativeNames = fields.alternativeTitles
    .filter(({iso_3166_1}) =>
      [...ALTERNATIVE_NAME_COUNTRY_CODES, ...countryCodes].includes(iso_3166_1),
    )
    .map(({title}) => title);

  return {
    title: {
      id: formatTitleId(type, source.id),
      type,
      isDrama: false,
      name,
      originalName,
      originalLanguage,
      year: releaseDate ? Number.parseInt(releaseDate, 10) : null,
      releaseDate,
      releaseDateBR: null,
      genreIds: mapGenreIds(source.genres),
      countryCodes,
      runtimeMinutes: null,
      seasonCount: null,
      posterPath: source.poster_path,
      backdropPath: source.backdrop_path,
      popularity: source.popularity,
      voteCount: source.vote_count ?? 0,
      franchiseId: null,
      imdbId: source.external_ids?.imdb_id ?? null,
    },
    details: {
      synopsis: resolveOptionalText(
        synopses,
        findTextInLanguage(synopses, originalLanguage),
      ),
      alternativeNames: union(
        listUndisplayedNames(translatedNames, name),
        uniq(alternativeNames).slice(0, MAX_ALTERNATIVE_NAMES),
      ),
      ageRating:
        AGE_RATINGS.findLast(ageRating =>
          fields.ageRatings.includes(ageRating),
        ) ?? null,
      videos: mapVideos(source),
      galleryPaths: (source.images?.backdrops ?? [])
        .slice(0, MAX_GALLERY_IMAGES)
        .map(image => image.file_path),
      budget: null,
      revenue: null,
    },
    franchise: null,
    seasons: [],
    credits: null,
    offers: source['watch/providers']
      ? mapOffers(source['watch/providers'])
      : null,
  };
}

function collectNames(
  {translations}: TmdbTitle,
  {type, name, originalName}: TypeSpecificFields,
): TextByLanguage {
  // TMDB answers with the original name when it has no translation.
  const translatedName = name === originalName ? null : name;
  return translations.length > 0
    ? addResponseText(
        collectTranslations(translations, type === 'movie' ? 'title' : 'name'),
        translatedName,
      )
    : {'pt-BR': translatedName, 'en-US': translatedName};
}

/** Returns the translations that `displayedName` omits, such as "The Tenant" for the English-language "Le Locataire". */
function listUndisplayedNames(
  translatedNames: TextByLanguage,
  displayedName: LocalizedText,
): string[] {
  const names = Object.entries(translatedNames).flatMap(([tag, name]) =>
    name && SEARCHABLE_LANGUAGE_TAG.test(tag) ? name : [],
  );
  return difference(names, Object.values(displayedName));
}

/** The response's own text was requested in pt-BR, but TMDB may have fallen back to pt-PT. */
function addResponseText(
  texts: TextByLanguage,
  responseText: string | null,
): TextByLanguage {
  return texts['pt-BR'] || responseText === texts['pt-PT']
    ? texts
    : {...texts, 'pt-BR': responseText};
}
