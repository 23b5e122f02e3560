import {orderBy, pick} from 'es-toolkit';
import {Router, type Request, type RequestHandler} from 'express';
import {localeSchema, type Locale} from '../../src/i18n/locale.js';
import {
  getTitlePath,
  parseTitleId,
  TMDB_MEDIA_TYPES,
} from '../../src/modules/catalog-import/tmdb/titleIds.js';
import {toBrazilDate} from '../../src/time/brazilDate.js';
import type {Clock} from '../../src/time/clock.js';
import {getBackdropPath} from '../artwork/artworkPaths.js';
import type {SampleCatalog} from '../sample-catalog/loadSampleCatalog.js';
import type {SampleTitle} from '../sample-catalog/sampleSchemas.js';
import {collectPeople} from './collectPeople.js';
import {createTitleResource, type TmdbResource} from './createTitleResource.js';
import {createTranslations} from './createTranslations.js';
import {createWatchProvidersBody} from './createWatchProvidersBody.js';
import {resolveRelativeDates} from './resolveRelativeDates.js';

const PAGE_SIZE = 20;

export const NOT_FOUND_BODY = {
  success: false,
  status_code: 34,
  status_message: 'Resource not found.',
};

/** Serves `catalog` at the TMDB API paths that the importer calls. */
export function createFakeTmdbRouter(
  catalog: SampleCatalog,
  clock: Clock,
): Router {
  const peopleByName = collectPeople(catalog.titles);
  const peopleById = new Map(
    [...peopleByName.values()].map(person => [person.id, person]),
  );
  const titlesByPath = new Map(
    catalog.titles.map(title => [getTitlePath(title.id), title]),
  );

  function findTitle({
    mediaType,
    id,
  }: Request['params']): SampleTitle | undefined {
    const title = titlesByPath.get(`${mediaType}/${id}`);
    return (
      title && resolveRelativeDates(title, toBrazilDate(clock.getCurrentTime()))
    );
  }

  return Router()
    .get('/trending/all/week', (_request, response) =>
      response.json(createTrendingBody(catalog)),
    )
    .get('/:mediaType/changes', (_request, response) =>
      response.json({page: 1, total_pages: 1, results: []}),
    )
    .get(
      '/collection/:id',
      serveResource(({id}, locale) =>
        createCollectionResource(catalog, Number(id), locale),
      ),
    )
    .get(
      '/person/:id',
      serveResource(({id}, locale) => {
        const person = peopleById.get(Number(id));
        return person && createPersonResource(catalog, person, locale);
      }),
    )
    .get(
      '/:mediaType/:id',
      serveResource((params, locale) => {
        const title = findTitle(params);
        return (
          title &&
          createTitleResource(title, {
            locale,
            peopleByName,
            franchises: catalog.franchises,
          })
        );
      }),
    )
    .get(
      '/:mediaType/:id/watch/providers',
      serveResource(params => {
        const title = findTitle(params);
        return title && {body: createWatchProvidersBody(title), appendable: {}};
      }),
    );
}

export function parseLocale(query: Request['query']): Locale {
  return localeSchema.catch('en').parse(String(query.language).split('-')[0]);
}

function serveResource(
  findResource: (
    params: Request['params'],
    locale: Locale,
  ) => TmdbResource | undefined,
): RequestHandler {
  return ({params, query}, response) => {
    const resource = findResource(params, parseLocale(query));
    if (!resource) {
      response.status(404).json(NOT_FOUND_BODY);
      return;
    }
    response.json({
      ...resource.body,
      ...pick(resource.appendable, String(query.append_to_response).split(',')),
    });
  };
}

function createTrendingBody({titles}: SampleCatalog): object {
  const realTitles = titles.filter(
    title => title.releaseOffsetDays === undefined,
  );
  const results = orderBy(realTitles, ['popularity'], ['desc'])
    .slice(0, PAGE_SIZE)
    .map(title => parseTitleId(title.id))
    .map(({type, tmdbId}) => ({
      id: tmdbId,
      media_type: TMDB_MEDIA_TYPES[type],
    }));
  return {page: 1, total_pages: 1, results};
}

function createCollectionResource(
  {franchises, titles}: SampleCatalog,
  id: number,
  locale: Locale,
): TmdbResource | undefined {
  const name = franchises.find(franchise => franchise.id === id)?.name;
  const firstTitle = titles.find(title => title.franchiseId === id);
  return (
    name && {
      body: {
        id,
        name: name[locale],
        backdrop_path: firstTitle ? getBackdropPath(firstTitle.id, 0) : null,
      },
      appendable: {
        translations: createTranslations(translationLocale => ({
          title: name[translationLocale],
        })),
      },
    }
  );
}

function createPersonResource(
  {people}: SampleCatalog,
  person: {name: string},
  locale: Locale,
): TmdbResource {
  const details = people.find(({name}) => name === person.name);
  return {
    body: {
      ...person,
      biography: details?.biography?.[locale] ?? '',
      birthday: details?.birthday ?? null,
      deathday: details?.deathday ?? null,
      place_of_birth: details?.birthplace ?? null,
    },
    appendable: {
      translations: createTranslations(translationLocale => ({
        biography: details?.biography?.[translationLocale] ?? '',
      })),
    },
  };
}
