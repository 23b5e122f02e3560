import {setImmediate} from 'node:timers/promises';
import {
  buildPostingTable,
  createPostingBatch,
  getPostings,
  type PostingBatch,
  type PostingTable,
} from './postingTable.js';
import {
  buildTrie,
  findNode,
  getExactToken,
  getPrefixTokens,
  type Trie,
} from './trie.js';

const NO_POSTINGS = new Uint32Array();

/** Maps text tokens to their postings. A token's key in `table` is its index in sorted order. */
export interface InvertedIndex {
  trie: Trie;
  table: PostingTable;
}

interface InvertedIndexBuilder {
  /** `tokenLists` holds the tokens of consecutive documents, from `firstPosition` on. */
  addBatch(tokenLists: string[][], firstPosition: number): void;
  buildIndex(): Promise<InvertedIndex>;
}

export function createInvertedIndexBuilder(): InvertedIndexBuilder {
  const idsByToken = new Map<string, number>();
  const batches: PostingBatch[] = [];
  const getTokenId = (token: string): number => {
    let id = idsByToken.get(token);
    if (id === undefined) {
      id = idsByToken.size;
      idsByToken.set(token, id);
    }
    return id;
  };
  return {
    addBatch: (tokenLists, firstPosition) => {
      const idLists = tokenLists.map(tokens => tokens.map(getTokenId));
      batches.push(createPostingBatch(idLists, firstPosition));
    },
    buildIndex: async () => {
      const tokens = [...idsByToken.keys()].sort();
      await setImmediate();
      const keysById = new Uint32Array(tokens.length);
      tokens.forEach((token, key) => {
        keysById[getTokenId(token)] = key;
      });
      return {
        trie: await buildTrie(tokens),
        table: await buildPostingTable(
          batches,
          tokens.length,
          id => keysById[id] ?? 0,
        ),
      };
    },
  };
}

export function getExactPostings(
  {trie, table}: InvertedIndex,
  node: number,
): Uint32Array {
  const {start, end} = getExactToken(trie, node);
  return getPostings(table, start, end);
}

/** Returns the postings of each token with the node's prefix, one token after another. */
export function getPrefixPostings(
  {trie, table}: InvertedIndex,
  node: number,
): Uint32Array {
  const {start, end} = getPrefixTokens(trie, node);
  return getPostings(table, start, end);
}

export function findPostings(index: InvertedIndex, token: string): Uint32Array {
  const node = findNode(index.trie, token);
  return node === null ? NO_POSTINGS : getExactPostings(index, node);
}
