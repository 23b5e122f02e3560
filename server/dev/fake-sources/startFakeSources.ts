import express, {type Express} from 'express';
import type {CatalogSourceConfig} from '../../src/config.js';
import {
  startHttpServer,
  type RunningServer,
} from '../../src/http/startHttpServer.js';
import type {Clock} from '../../src/time/clock.js';
import type {SampleCatalog} from '../sample-catalog/loadSampleCatalog.js';
import {createFakeExportRouter} from './createFakeExportRouter.js';
import {createFakeTmdbRouter} from './createFakeTmdbRouter.js';
import {createFakeWikidataRouter} from './createFakeWikidataRouter.js';

export function createFakeSourceApp(
  catalog: SampleCatalog,
  clock: Clock,
): Express {
  return express()
    .use('/3', createFakeTmdbRouter(catalog, clock))
    .use('/exports', createFakeExportRouter(catalog))
    .use('/sparql', createFakeWikidataRouter(catalog));
}

/** Serves `catalog` as TMDB and Wikidata on a free loopback port. */
export function startFakeSources(
  catalog: SampleCatalog,
  clock: Clock,
): Promise<RunningServer> {
  return startHttpServer(createFakeSourceApp(catalog, clock));
}

export function getFakeSourceConfig(serverUrl: string): CatalogSourceConfig {
  return {
    TMDB_ACCESS_TOKEN: 'fake-token',
    TMDB_REQUESTS_PER_SECOND: 100_000,
    TMDB_API_URL: `${serverUrl}/3`,
    TMDB_EXPORT_URL: `${serverUrl}/exports`,
    WIKIDATA_SPARQL_URL: `${serverUrl}/sparql`,
  };
}
