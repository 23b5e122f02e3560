import {and, eq, sql} from 'drizzle-orm';
import {partition} from 'es-toolkit';
import {equalsAny, upsertRows} from '../../db/bulkQueries.js';
import type {Queryable} from '../../db/database.js';
import {offers, titleDetails, titles} from '../../db/schema/catalog.js';
import {browseEntries, titleDocuments} from '../../db/schema/search.js';
import {createTitleIndexRows} from './createTitleIndexRows.js';
import {updateSearchRevision} from './searchRevision.js';

/** Call after a title, its offers or its `deletedAt` change. */
export async function indexTitles(
  database: Queryable,
  titleIds: string[],
): Promise<void> {
  const subscriptions = database
    .select({id: offers.streamingServiceId})
    .from(offers)
    .where(and(eq(offers.titleId, titles.id), eq(offers.type, 'subscription')));
  const sources = await database
    .select({
      title: titles,
      alternativeNames: titleDetails.alternativeNames,
      streamingServiceIds: sql<string[]>`ARRAY${subscriptions}`,
    })
    .from(titles)
    .leftJoin(titleDetails, eq(titleDetails.titleId, titles.id))
    .where(equalsAny(titles.id, titleIds))
    // Concurrent calls lock rows in the same order, so they cannot deadlock.
    .orderBy(titles.id);
  const [current, deleted] = partition(
    sources,
    ({title}) => title.deletedAt === null,
  );

  const rows = current.map(createTitleIndexRows);
  await upsertRows(
    database,
    titleDocuments,
    [titleDocuments.id],
    rows.map(row => row.document),
  );
  await upsertRows(
    database,
    browseEntries,
    [browseEntries.id],
    rows.map(row => row.browseEntry),
  );

  if (deleted.length > 0) {
    const deletedIds = deleted.map(({title}) => title.id);
    for (const table of [titleDocuments, browseEntries]) {
      await database.delete(table).where(equalsAny(table.id, deletedIds));
    }
  }
  await updateSearchRevision(database);
}
