import {crc32} from 'node:zlib';
import {listNameKeys, listWords} from '../spellings.js';
import {
  createDocumentStore,
  type DocumentReader,
  type DocumentRow,
} from './createDocumentStore.js';
import {createPrefixFinder, type PrefixFinder} from './createPrefixFinder.js';
import {
  createInvertedIndexBuilder,
  type InvertedIndex,
} from './invertedIndex.js';
import {
  buildPostingTable,
  createPostingBatch,
  getPostings,
  type PostingTable,
} from './postingTable.js';

const NAME_BUCKETS_PER_DOCUMENT = 4;

/** Position 0 is the most famous document, so ascending postings are in order of fame. */
export interface DocumentIndex<
  Summary = unknown,
> extends DocumentReader<Summary> {
  words: InvertedIndex;
  findPrefixPostings: PrefixFinder;
  filterTokens: InvertedIndex;
  /** A hash table of whole names. */
  nameBuckets: PostingTable;
}

function hashNameKey(nameKey: string): number {
  return crc32(nameKey);
}

/** `rowBatches` must be in descending order of fame. */
export async function buildDocumentIndex<Summary>(
  rowBatches: AsyncIterable<DocumentRow[]>,
  parseSummary: (text: string) => Summary,
): Promise<DocumentIndex<Summary>> {
  const documents = createDocumentStore(parseSummary);
  const wordBuilder = createInvertedIndexBuilder();
  const filterTokenBuilder = createInvertedIndexBuilder();
  const nameHashBatches = [];
  let documentCount = 0;
  for await (const rows of rowBatches) {
    documents.addBatch(rows);
    wordBuilder.addBatch(
      rows.map(row => listWords(row.names)),
      documentCount,
    );
    filterTokenBuilder.addBatch(
      rows.map(row => row.filterTokens ?? []),
      documentCount,
    );
    const nameHashes = rows.map(row =>
      listNameKeys(row.names).map(hashNameKey),
    );
    nameHashBatches.push(createPostingBatch(nameHashes, documentCount));
    documentCount += rows.length;
  }

  const words = await wordBuilder.buildIndex();
  const bucketCount = documentCount * NAME_BUCKETS_PER_DOCUMENT + 1;
  return {
    ...documents.reader,
    words,
    findPrefixPostings: await createPrefixFinder(words),
    filterTokens: await filterTokenBuilder.buildIndex(),
    nameBuckets: await buildPostingTable(
      nameHashBatches,
      bucketCount,
      hash => hash % bucketCount,
    ),
  };
}

/** Returns the postings of the documents that have the normalized `phrase` as a whole name. */
export function findWholeNamePostings(
  {nameBuckets, getDocument}: DocumentIndex,
  phrase: string,
): Uint32Array {
  const [nameKey = ''] = listNameKeys(phrase);
  const bucket = getPostings(
    nameBuckets,
    hashNameKey(nameKey) % nameBuckets.keyCount,
  );
  // Two names of one document can share a bucket, and so can other documents' names.
  return new Uint32Array(new Set(bucket)).filter(position =>
    listNameKeys(getDocument(position).names).includes(nameKey),
  );
}
