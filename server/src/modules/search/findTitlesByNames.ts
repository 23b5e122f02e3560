import {compact, keyBy} from 'es-toolkit';
import type {Database} from '../../db/database.js';
import {equalsAnyPlaceholder} from '../../db/equalsAnyPlaceholder.js';
import {memoizePerDatabase} from '../../db/memoizePerDatabase.js';
import {titles, type TitleRow} from '../../db/schema/catalog.js';
import {findWholeNamePostings} from './memory-index/documentIndex.js';
import {getSearchIndex} from './memory-index/searchIndex.js';
import {normalizeName} from './normalizeName.js';

const MAX_TITLES_PER_NAME = 200;

export type NamedTitle = Pick<TitleRow, 'id' | 'type' | 'year'>;

const getTitleQuery = memoizePerDatabase(database =>
  database
    .select({id: titles.id, type: titles.type, year: titles.year})
    .from(titles)
    .where(equalsAnyPlaceholder(titles.id, 'titleIds'))
    .prepare('read_named_titles'),
);

function findTitleIds(database: Database, name: string): string[] {
  const index = getSearchIndex(database).titles;
  const positions = findWholeNamePostings(index, normalizeName(name));
  return [...positions.subarray(0, MAX_TITLES_PER_NAME)].map(
    position => index.getDocument(position).id,
  );
}

/**
 * Maps each of `names` to the titles that have that whole name in any language,
 * most famous first. Accents, case, punctuation and spacing are ignored.
 */
export async function findTitlesByNames(
  database: Database,
  names: string[],
): Promise<Map<string, NamedTitle[]>> {
  const matches = names.map(name => ({
    name,
    titleIds: findTitleIds(database, name),
  }));
  const rows = await getTitleQuery(database).execute({
    titleIds: matches.flatMap(match => match.titleIds),
  });
  const titlesById = keyBy(rows, row => row.id);
  return new Map(
    matches.map(({name, titleIds}) => [
      name,
      compact(titleIds.map(id => titlesById[id])),
    ]),
  );
}
