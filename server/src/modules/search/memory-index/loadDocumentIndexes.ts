import {desc, eq, sql, type SQL} from 'drizzle-orm';
import type {PgColumn} from 'drizzle-orm/pg-core';
import {zipObject} from 'es-toolkit';
import type {Database} from '../../../db/database.js';
import {readRowBatches} from '../../../db/readRowBatches.js';
import {people, titles} from '../../../db/schema/catalog.js';
import {
  browseEntries,
  personDocuments,
  titleDocuments,
} from '../../../db/schema/search.js';
import {personSummaryColumns} from '../../catalog/personSummary.js';
import {
  titleSummaryColumns,
  type TitleSummaryRow,
} from '../../catalog/titleSummary.js';
import type {PersonResult} from '../schemas.js';
import {buildDocumentIndex, type DocumentIndex} from './documentIndex.js';

/** A JSON array of values, because repeating the keys would nearly double the memory. */
function selectSummary(columns: Record<string, PgColumn>): SQL.Aliased {
  return sql`json_build_array(${sql.join(Object.values(columns), sql`, `)})::text`.as(
    'summary',
  );
}

function createSummaryParser<Summary>(
  columns: Record<keyof Summary, PgColumn>,
): (text: string) => Summary {
  const keys = Object.keys(columns);
  return text => zipObject(keys, JSON.parse(text)) as Summary;
}

export function loadTitleIndex(
  database: Database,
): Promise<DocumentIndex<TitleSummaryRow>> {
  const query = database
    .select({
      fame: titleDocuments.fame,
      names: titleDocuments.names,
      filterTokens: sql`to_json(${browseEntries.filterTokens})`.as(
        'filterTokens',
      ),
      summary: selectSummary(titleSummaryColumns),
    })
    .from(browseEntries)
    .innerJoin(titleDocuments, eq(titleDocuments.id, browseEntries.id))
    .innerJoin(titles, eq(titles.id, browseEntries.id))
    .orderBy(desc(browseEntries.fameKey));
  return buildDocumentIndex(
    readRowBatches(database, query.toSQL()),
    createSummaryParser<TitleSummaryRow>(titleSummaryColumns),
  );
}

export function loadPersonIndex(
  database: Database,
): Promise<DocumentIndex<PersonResult>> {
  const query = database
    .select({
      fame: personDocuments.fame,
      names: personDocuments.names,
      summary: selectSummary(personSummaryColumns),
    })
    .from(personDocuments)
    .innerJoin(people, eq(people.id, personDocuments.id))
    .orderBy(desc(personDocuments.fame), personDocuments.id);
  return buildDocumentIndex(
    readRowBatches(database, query.toSQL()),
    createSummaryParser<PersonResult>(personSummaryColumns),
  );
}
