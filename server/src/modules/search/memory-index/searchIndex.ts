import {invariant} from 'es-toolkit';
import type {Database} from '../../../db/database.js';
import {readRowBatches} from '../../../db/readRowBatches.js';
import {readSearchRevision} from '../searchRevision.js';
import {buildDocumentIndex, type DocumentIndex} from './documentIndex.js';

const TITLE_QUERY = `
  SELECT id, fame, names, to_json(filter_tokens) AS "filterTokens"
  FROM title_documents JOIN browse_entries USING (id)
  ORDER BY fame DESC, id COLLATE "C"`;
const PERSON_QUERY = `
  SELECT id, fame, names FROM person_documents ORDER BY fame DESC, id`;

interface SearchIndex {
  revision: string | null;
  titles: DocumentIndex<string>;
  people: DocumentIndex<number>;
}

const indexesByDatabase = new WeakMap<Database, SearchIndex>();

/** Builds a new index if the documents have changed. Searches use the previous one meanwhile. */
export async function refreshSearchIndex(database: Database): Promise<void> {
  // Read first, so that a change made during the build causes another build.
  const revision = await readSearchRevision(database);
  if (revision !== indexesByDatabase.get(database)?.revision) {
    indexesByDatabase.set(database, {
      revision,
      titles: await buildDocumentIndex(readRowBatches(database, TITLE_QUERY)),
      people: await buildDocumentIndex(readRowBatches(database, PERSON_QUERY)),
    });
  }
}

export function getSearchIndex(database: Database): SearchIndex {
  const index = indexesByDatabase.get(database);
  invariant(index, 'refreshSearchIndex must finish before the first search');
  return index;
}
