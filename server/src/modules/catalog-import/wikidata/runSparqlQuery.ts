import {mapValues} from 'es-toolkit';
import {z} from 'zod';
import type {CatalogSourceConfig} from '../../../config.js';
import {retryRequest} from '../http/retryRequest.js';
import {sendRequest, USER_AGENT} from '../http/sendRequest.js';

/** Wikidata ends a query after 60 seconds. */
const REQUEST_TIMEOUT_MS = 65_000;
/** Includes the wait that a `Retry-After` header asks for. */
const TOTAL_TIMEOUT_MS = 150_000;
const RETRY_LIMIT = 1;

const EMAIL_PATTERN = /[\w.+-]+@[\w.-]+/;

const sparqlResultSchema = z.compile(
  z.object({
    results: z.object({
      bindings: z.array(z.record(z.string(), z.object({value: z.string()}))),
    }),
  }),
);

/** Returns each row as an object of its bound variables' values. */
export async function runSparqlQuery<Row>(
  {WIKIDATA_SPARQL_URL, MAIL_FROM}: CatalogSourceConfig,
  query: string,
  rowSchema: z.ZodType<Row>,
): Promise<Row[]> {
  const signal = AbortSignal.timeout(TOTAL_TIMEOUT_MS);
  const sendQuery = (): Promise<Buffer> =>
    sendRequest(WIKIDATA_SPARQL_URL, {
      method: 'POST',
      body: new URLSearchParams({query}).toString(),
      headers: {
        accept: 'application/sparql-results+json',
        'content-type': 'application/x-www-form-urlencoded',
        // Wikidata's policy asks for the operator's contact here.
        'user-agent': `${USER_AGENT} (${MAIL_FROM?.match(EMAIL_PATTERN)?.[0] ?? 'no contact'}) undici/7`,
      },
      timeoutMs: REQUEST_TIMEOUT_MS,
      signal,
    });
  const body = await retryRequest(sendQuery, RETRY_LIMIT, signal);
  return sparqlResultSchema
    .parse(JSON.parse(body.toString()))
    .results.bindings.map(binding =>
      rowSchema.parse(mapValues(binding, cell => cell.value)),
    );
}
