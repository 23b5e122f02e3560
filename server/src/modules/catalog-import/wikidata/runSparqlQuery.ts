import {mapValues} from 'es-toolkit';
import ky from 'ky';
import {z} from 'zod';
import type {CatalogSourceConfig} from '../../../config.js';

/** Wikidata ends a query after 60 seconds. */
const REQUEST_TIMEOUT_MS = 65_000;
/** Includes the wait that a `Retry-After` header asks for. */
const TOTAL_TIMEOUT_MS = 150_000;

const EMAIL_PATTERN = /[\w.+-]+@[\w.-]+/;

const sparqlResultSchema = z.object({
  results: z.object({
    bindings: z.array(z.record(z.string(), z.object({value: z.string()}))),
  }),
});

/** Returns each row as an object of its bound variables' values. */
export async function runSparqlQuery<Row>(
  {WIKIDATA_SPARQL_URL, MAIL_FROM}: CatalogSourceConfig,
  query: string,
  rowSchema: z.ZodType<Row>,
): Promise<Row[]> {
  const body = await ky
    .post(WIKIDATA_SPARQL_URL, {
      body: new URLSearchParams({query}),
      headers: {
        accept: 'application/sparql-results+json',
        // Wikidata's policy asks for the operator's contact here.
        'user-agent': `MatineCatalogBot/1.0 (${MAIL_FROM?.match(EMAIL_PATTERN)?.[0] ?? 'no contact'}) ky/1`,
      },
      timeout: REQUEST_TIMEOUT_MS,
      signal: AbortSignal.timeout(TOTAL_TIMEOUT_MS),
      retry: {limit: 1, methods: ['post']},
    })
    .json();
  return sparqlResultSchema
    .parse(body)
    .results.bindings.map(binding =>
      rowSchema.parse(mapValues(binding, cell => cell.value)),
    );
}
