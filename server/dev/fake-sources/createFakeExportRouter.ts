import {gzipSync} from 'node:zlib';
import {Router} from 'express';
import {parseTitleId} from '../../src/modules/catalog-import/tmdb/titleIds.js';
import type {SampleCatalog} from '../sample-catalog/loadSampleCatalog.js';

/** Serves TMDB's daily id exports, for any date. */
export function createFakeExportRouter({titles}: SampleCatalog): Router {
  return Router().get('/:fileName', (request, response) => {
    const requestedType = request.params.fileName.startsWith('movie_')
      ? 'movie'
      : 'series';
    const lines = titles.flatMap(({id, popularity}) => {
      const {type, tmdbId} = parseTitleId(id);
      return type === requestedType
        ? `${JSON.stringify({id: tmdbId, popularity})}\n`
        : [];
    });
    response.send(gzipSync(lines.join('')));
  });
}
