import {sql} from 'drizzle-orm';
import type {Queryable} from '../../db/database.js';
import {TITLE_TYPES} from '../../db/schema/catalog.js';
import type {JobContext} from '../../jobs/job.js';
import {TmdbAccessError} from './tmdb/createTmdbClient.js';
import {readExport} from './tmdb/readExport.js';
import type {ExportEntry} from './tmdb/resourceSchemas.js';
import {formatTitleId, type TitleType} from './tmdb/titleIds.js';

type PendingTitleIds = {
  /** Among the `titleLimit` most popular titles and not stored, most popular first. */
  missingIds: string[];
  /** Stored and no longer exported. Only a request for the title confirms its deletion. */
  unlistedIds: string[];
};

/** Compares the daily exports with the catalog. PostgreSQL does the sorting, so memory does not grow with the exports. */
export function findPendingTitleIds(
  context: JobContext,
  titleLimit: number,
): Promise<PendingTitleIds> {
  return context.database.transaction(async transaction => {
    await transaction.execute(
      sql`CREATE TEMPORARY TABLE exported_titles (id text, popularity real) ON COMMIT DROP`,
    );
    const exportedTypes: TitleType[] = [];
    for (const type of TITLE_TYPES) {
      if (
        await readExport(context, type, entries =>
          insertEntries(transaction, type, entries),
        )
      ) {
        exportedTypes.push(type);
      }
    }
    if (exportedTypes.length === 0) {
      throw new TmdbAccessError(
        `No recent daily id export at ${context.catalogSources.TMDB_EXPORT_URL}. Check TMDB_EXPORT_URL.`,
      );
    }
    await transaction.execute(sql`ANALYZE exported_titles`);
    const {rows} = await transaction.execute<PendingTitleIds>(sql`
      SELECT
        to_json(ARRAY(
          SELECT id
          FROM (SELECT * FROM exported_titles ORDER BY popularity DESC, id COLLATE "C" LIMIT ${titleLimit}) AS selected
          WHERE NOT EXISTS (SELECT FROM titles WHERE titles.id = selected.id AND deleted_at IS NULL)
          ORDER BY popularity DESC, id COLLATE "C"
        )) AS "missingIds",
        to_json(ARRAY(
          SELECT id FROM titles
          WHERE deleted_at IS NULL AND type IN ${exportedTypes}
            AND NOT EXISTS (SELECT FROM exported_titles WHERE exported_titles.id = titles.id)
          ORDER BY id
        )) AS "unlistedIds"`);
    return rows[0] ?? {missingIds: [], unlistedIds: []};
  });
}

async function insertEntries(
  transaction: Queryable,
  type: TitleType,
  entries: ExportEntry[],
): Promise<void> {
  // `video` marks releases that are not films, such as concerts and compilations.
  const eligibleEntries = entries.filter(({adult, video}) => !adult && !video);
  const titleIds = eligibleEntries.map(({id}) => formatTitleId(type, id));
  const popularities = eligibleEntries.map(({popularity}) => popularity);
  await transaction.execute(sql`
    INSERT INTO exported_titles
    SELECT * FROM unnest(${sql.param(titleIds)}::text[], ${sql.param(popularities)}::real[])`);
}
