import {eq, sql} from 'drizzle-orm';
import {groupBy, uniq} from 'es-toolkit';
import type {Queryable} from '../../db/database.js';
import {titles, type TitleRow} from '../../db/schema/catalog.js';
import {titleDocuments} from '../../db/schema/search.js';
import {normalizeName} from './normalizeName.js';
import {selectWholeNameDocuments} from './selectDocuments.js';
import {quoteToken, toNameToken} from './tokens.js';

const MAX_TITLES_PER_NAME = 200;

export type NamedTitle = Pick<TitleRow, 'id' | 'type' | 'year'>;

function toNameQuery(name: string): string {
  return quoteToken(toNameToken(normalizeName(name)));
}

/**
 * Maps each of `names` to the titles that have that whole name in any language,
 * most famous first. Accents, case, punctuation and spacing are ignored.
 */
export async function findTitlesByNames(
  database: Queryable,
  names: string[],
): Promise<Map<string, NamedTitle[]>> {
  const nameQueries = uniq(names.map(toNameQuery));
  const matches = selectWholeNameDocuments(titleDocuments, {
    query: sql`name_query::tsquery`,
    limit: MAX_TITLES_PER_NAME,
  });
  const rows = await database
    .select({
      nameQuery: sql<string>`name_query`,
      title: {id: titles.id, type: titles.type, year: titles.year},
    })
    .from(
      sql`unnest(${sql.param(nameQueries)}::text[]) AS name_query CROSS JOIN LATERAL ${matches} AS document`,
    )
    .innerJoin(titles, eq(titles.id, sql`document.id`))
    .orderBy(sql`document.fame DESC`, titles.id);
  const rowsByQuery = groupBy(rows, row => row.nameQuery);
  return new Map(
    names.map(name => [
      name,
      rowsByQuery[toNameQuery(name)]?.map(row => row.title) ?? [],
    ]),
  );
}
