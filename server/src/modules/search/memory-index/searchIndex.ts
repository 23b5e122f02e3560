import {invariant} from 'es-toolkit';
import type {Database} from '../../../db/database.js';
import type {TitleSummaryRow} from '../../catalog/titleSummary.js';
import type {PersonResult} from '../schemas.js';
import {readSearchRevision} from '../searchRevision.js';
import type {DocumentIndex} from './documentIndex.js';
import {loadPersonIndex, loadTitleIndex} from './loadDocumentIndexes.js';

interface SearchIndex {
  revision: string | null;
  titles: DocumentIndex<TitleSummaryRow>;
  people: DocumentIndex<PersonResult>;
}

const indexesByDatabase = new WeakMap<Database, SearchIndex>();

/** Builds a new index if the documents have changed. Searches use the previous one meanwhile. */
export async function refreshSearchIndex(database: Database): Promise<void> {
  // Read first, so that a change made during the build causes another build.
  const revision = await readSearchRevision(database);
  if (revision !== indexesByDatabase.get(database)?.revision) {
    indexesByDatabase.set(database, {
      revision,
      titles: await loadTitleIndex(database),
      people: await loadPersonIndex(database),
    });
  }
}

export function getSearchIndex(database: Database): SearchIndex {
  const index = indexesByDatabase.get(database);
  invariant(index, 'refreshSearchIndex must finish before the first search');
  return index;
}
