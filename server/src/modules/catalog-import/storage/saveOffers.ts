import {sql} from 'drizzle-orm';
import {equalsAny, selectRows} from '../../../db/bulkQueries.js';
import type {Queryable} from '../../../db/database.js';
import {offers, streamingServices} from '../../../db/schema/catalog.js';
import type {
  OfferRecord,
  StreamingServiceRecord,
} from '../mappers/titleRecord.js';

/** Replaces the offers of each title in `offersByTitleId`. The caller updates the search index. */
export async function saveOffers(
  transaction: Queryable,
  offersByTitleId: Map<string, OfferRecord[]>,
): Promise<void> {
  const servicesById = new Map<string, StreamingServiceRecord>();
  for (const {streamingService} of [...offersByTitleId.values()].flat()) {
    const {id, logoPath} = streamingService;
    servicesById.set(id, {
      ...streamingService,
      logoPath: logoPath ?? servicesById.get(id)?.logoPath ?? null,
    });
  }
  await transaction
    .insert(streamingServices)
    .select(selectRows(streamingServices, [...servicesById.values()]))
    .onConflictDoUpdate({
      target: streamingServices.id,
      set: {
        name: sql`excluded.name`,
        displayPriority: sql`excluded.display_priority`,
        logoPath: sql`coalesce(excluded.logo_path, ${streamingServices.logoPath})`,
      },
    });

  const rows = [...offersByTitleId].flatMap(([titleId, titleOffers]) =>
    titleOffers.map(({type, streamingService}) => ({
      titleId,
      type,
      streamingServiceId: streamingService.id,
    })),
  );
  await transaction
    .delete(offers)
    .where(equalsAny(offers.titleId, [...offersByTitleId.keys()]));
  await transaction.insert(offers).select(selectRows(offers, rows));
}
