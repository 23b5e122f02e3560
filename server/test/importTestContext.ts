import {gzipSync} from 'node:zlib';
import express, {type Request, type Response} from 'express';
import {pino} from 'pino';
import {afterAll, beforeEach} from 'vitest';
import {NOT_FOUND_BODY} from '../dev/fake-sources/createFakeTmdbRouter.js';
import {getFakeSourceConfig} from '../dev/fake-sources/startFakeSources.js';
import {titles} from '../src/db/schema/catalog.js';
import {startHttpServer} from '../src/http/startHttpServer.js';
import type {JobContext} from '../src/jobs/job.js';
import {runJob} from '../src/jobs/runJob.js';
import {importCatalog} from '../src/modules/catalog-import/importCatalog.js';
import {createImportContext} from '../src/modules/catalog-import/importContext.js';
import type {ImportResult} from '../src/modules/catalog-import/importInBatches.js';
import {setUpTestServer, type TestServer} from './testServer.js';
import {createMovieBody, createSeriesBody} from './tmdbFactories.js';

const TITLE_LIMIT = 1000;

/** A JSON body, or a handler that writes the response. */
type StubResponse = object | ((request: Request, response: Response) => void);

interface ImportTestContext
  extends TestServer, Pick<JobContext, 'catalogSources'> {
  /** Keyed by path. Any other path gets TMDB's 404. */
  responses: Map<string, StubResponse>;
  /** The lines of each daily export; an empty export is absent. */
  exportLines: {movie: string[]; series: string[]};
  requestedPaths: string[];
  logEntries: object[];
  addMovie(id: number, overrides?: {popularity?: number}): void;
  addSeries(id: number, overrides?: {popularity?: number}): void;
  runImport(titleLimit?: number): Promise<ImportResult>;
  getTitleIds(): Promise<string[]>;
}

/** Starts the test server with stubbed catalog sources, which are empty at the start of each test. */
export async function setUpImportTest(): Promise<ImportTestContext> {
  const testServer = await setUpTestServer();
  const responses = new Map<string, StubResponse>();
  const exportLines: ImportTestContext['exportLines'] = {movie: [], series: []};
  const requestedPaths: string[] = [];
  const logEntries: object[] = [];

  function handleRequest(request: Request, response: Response): void {
    requestedPaths.push(request.path);
    const stub = responses.get(request.path);
    const lines = request.path.includes('/movie_ids')
      ? exportLines.movie
      : exportLines.series;
    if (typeof stub === 'function') {
      stub(request, response);
    } else if (request.path.startsWith('/exports/') && lines.length > 0) {
      response.send(gzipSync(lines.join('\n')));
    } else {
      response.status(stub ? 200 : 404).json(stub ?? NOT_FOUND_BODY);
    }
  }

  const sourceServer = await startHttpServer(
    express().use(express.urlencoded(), handleRequest),
  );
  const context = {
    ...testServer,
    logger: pino({}, {write: line => logEntries.push(JSON.parse(line))}),
    catalogSources: getFakeSourceConfig(sourceServer.url),
  };
  beforeEach(() => {
    responses.clear();
    for (const list of [
      exportLines.movie,
      exportLines.series,
      requestedPaths,
      logEntries,
    ]) {
      list.length = 0;
    }
  });
  afterAll(() => sourceServer.close());

  return {
    ...context,
    responses,
    exportLines,
    requestedPaths,
    logEntries,
    addMovie: (id, overrides) => {
      responses.set(`/3/movie/${id}`, createMovieBody({id, ...overrides}));
      exportLines.movie.push(
        JSON.stringify({id, popularity: overrides?.popularity}),
      );
    },
    addSeries: (id, overrides) => {
      responses.set(`/3/tv/${id}`, createSeriesBody({id, ...overrides}));
      exportLines.series.push(
        JSON.stringify({id, popularity: overrides?.popularity}),
      );
    },
    runImport: (titleLimit = TITLE_LIMIT) =>
      importCatalog(createImportContext(context), titleLimit),
    runJob: jobName => runJob(context, jobName),
    getTitleIds: async () => {
      const rows = await context.database
        .select()
        .from(titles)
        .orderBy(titles.id);
      return rows.filter(row => row.deletedAt === null).map(({id}) => id);
    },
  };
}
