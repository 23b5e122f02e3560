import {and, eq, isNull, sql} from 'drizzle-orm';
import {uniq} from 'es-toolkit';
import {titles} from '../../db/schema/catalog.js';
import {watchlistItems} from '../../db/schema/watchlist.js';
import type {ImportContext} from './importContext.js';
import {importInBatches, type ImportResult} from './importInBatches.js';
import {mapOffers} from './mappers/mapOffers.js';
import type {OfferRecord} from './mappers/titleRecord.js';
import {indexTitles} from '../search/indexTitles.js';
import {runCatalogTransaction} from './storage/runCatalogTransaction.js';
import {saveOffers} from './storage/saveOffers.js';
import {watchProvidersSchema} from './tmdb/resourceSchemas.js';
import {getTitlePath} from './tmdb/titleIds.js';

/** A title on no watchlist has its offers refreshed once in this many days. */
export const PROVIDER_CYCLE_DAYS = 7;
const DAY_MS = 24 * 60 * 60 * 1000;

/** TMDB's change lists omit provider changes, so offers are polled. A failed request keeps the stored offers. */
export async function refreshProviders(
  context: ImportContext,
): Promise<ImportResult> {
  const {database, logger, tmdb} = context;
  return importInBatches(logger, {
    recordType: 'providers',
    ids: await selectTitleIds(context),
    fetchRecord: titleId =>
      tmdb.fetchResource(
        `${getTitlePath(titleId)}/watch/providers`,
        watchProvidersSchema,
      ),
    saveRecords: providersByTitleId =>
      runCatalogTransaction(database, async transaction => {
        const offersByTitleId = new Map<string, OfferRecord[]>();
        for (const [titleId, providers] of providersByTitleId) {
          if (providers) {
            offersByTitleId.set(titleId, mapOffers(providers));
          }
        }
        await saveOffers(transaction, offersByTitleId);
        await indexTitles(transaction, [...offersByTitleId.keys()]);
      }),
  });
}

/** Every watchlisted title, then today's share of the others. */
async function selectTitleIds({
  database,
  clock,
}: ImportContext): Promise<string[]> {
  const cycleDayIndex =
    Math.floor(clock.getCurrentTime().getTime() / DAY_MS) % PROVIDER_CYCLE_DAYS;
  const watchlistedTitles = await database
    .selectDistinct({id: titles.id})
    .from(watchlistItems)
    .innerJoin(titles, eq(titles.id, watchlistItems.titleId))
    .where(and(eq(watchlistItems.deleted, false), isNull(titles.deletedAt)));
  const scheduledTitles = await database
    .select({id: titles.id})
    .from(titles)
    .where(
      and(
        sql`split_part(${titles.id}, ':', 2)::integer % ${PROVIDER_CYCLE_DAYS} = ${cycleDayIndex}`,
        isNull(titles.deletedAt),
      ),
    );
  return uniq([...watchlistedTitles, ...scheduledTitles].map(({id}) => id));
}
