import type {CatalogSourceConfig} from '../src/config.js';

/** Sources that answer 404, so that no test can reach TMDB or Wikidata. */
export function createAbsentSources(serverUrl: string): CatalogSourceConfig {
  const url = `${serverUrl}/absent`;
  return {
    TMDB_REQUESTS_PER_SECOND: 1000,
    TMDB_API_URL: url,
    TMDB_EXPORT_URL: url,
    WIKIDATA_SPARQL_URL: url,
  };
}
