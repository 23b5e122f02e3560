import {sortBy, uniqBy} from 'es-toolkit';
import {CREDIT_ROLES} from '../../../db/schema/catalog.js';
import {ApiError} from '../../../http/apiError.js';
import {NOT_FOUND} from '../../../http/commonErrors.js';
import type {RequestContext} from '../../../http/defineRoute.js';
import type {Locale} from '../../../i18n/locale.js';
import {countQuestions} from '../../questions/countQuestions.js';
import {toRating} from '../../ratings/toRating.js';
import {toCountry} from '../countries.js';
import {toGenres} from '../genres.js';
import {sortVideos} from '../sortVideos.js';
import {toTitleSummary} from '../titleSummary.js';
import {buildRecommendations} from './buildRecommendations.js';
import {buildTrivia} from './buildTrivia.js';
import type {TitleDetails} from './schemas.js';
import {getTitleQuery, type TitleRecord} from './titleQuery.js';

function groupOffers(record: TitleRecord): TitleDetails['offers'] {
  const offers: TitleDetails['offers'] = {subscription: [], rent: [], buy: []};
  for (const {type, ...streamingService} of record.offers) {
    offers[type].push(streamingService);
  }
  return offers;
}

function groupCrew(record: TitleRecord): TitleDetails['crew'] {
  const credits = sortBy(record.crew, [({role}) => CREDIT_ROLES.indexOf(role)]);
  return uniqBy(credits, ({id}) => id).map(({role, ...person}) => ({
    ...person,
    roles: credits
      .filter(({id}) => id === person.id)
      .map(credit => credit.role),
  }));
}

function listAwards(
  record: TitleRecord,
  locale: Locale,
): TitleDetails['awards'] {
  return sortBy(record.facts?.awards ?? [], [
    award => Number(award.outcome !== 'won'),
  ]).map(({name, year, outcome}) => ({name: name[locale], year, outcome}));
}

function toViewer({interaction, rating}: TitleRecord): TitleDetails['viewer'] {
  return {
    favorite: interaction?.favorite ?? false,
    watched: interaction?.watched ?? false,
    rating: toRating(rating),
  };
}

export async function getTitle(
  {database, locale, userId}: RequestContext,
  titleId: string,
): Promise<TitleDetails> {
  const [[record], questionCount] = await Promise.all([
    getTitleQuery(database).execute({titleId, userId}),
    countQuestions(database, {titleId}, userId),
  ]);
  if (!record) {
    throw new ApiError(NOT_FOUND, `no title has the id "${titleId}"`);
  }
  const {details, facts, franchise} = record;
  return {
    ...toTitleSummary(record.summary, locale),
    originalName: record.originalName,
    synopsis: details?.synopsis?.[locale] || null,
    genres: toGenres(record.genreIds, locale),
    countries: record.countryCodes.map(code => toCountry(code, locale)),
    ageRating: details?.ageRating ?? null,
    seasonCount: record.seasonCount,
    seasons: record.seasons,
    offers: groupOffers(record),
    cast: record.cast,
    crew: groupCrew(record),
    videos: sortVideos(details?.videos ?? [], locale),
    trivia: buildTrivia(record, locale),
    awards: listAwards(record, locale),
    sourceMaterials: (facts?.sourceMaterials ?? []).map(({name, authors}) => ({
      name: name[locale],
      authors,
    })),
    franchise: franchise && {
      ...franchise,
      name: franchise.name[locale],
      titles: record.franchiseTitles.map(row => toTitleSummary(row, locale)),
    },
    galleryPaths: details?.galleryPaths ?? [],
    recommendations: buildRecommendations(record, locale),
    ratingAggregate: record.ratingAggregate ?? {count: 0, sum: 0},
    viewer: toViewer(record),
    questionCount,
  };
}
