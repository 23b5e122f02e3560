import {setImmediate} from 'node:timers/promises';
import {range} from 'es-toolkit';
import {getPrefixPostings, type InvertedIndex} from './invertedIndex.js';
import {MAX_SORTED_POSTING_COUNT, mergePostings} from './postingOperations.js';
import {findNode, getChildren, getPrefixTokens, ROOT_NODE} from './trie.js';

/** Returns the ascending positions of the documents that have a word starting with `prefix`. */
export type PrefixFinder = (prefix: string) => Uint32Array;

function mergeWordPostings(words: InvertedIndex, node: number): Uint32Array {
  const {start, end} = getPrefixTokens(words.trie, node);
  const postings = getPrefixPostings(words, node);
  return end - start > 1 ? mergePostings([postings]) : postings;
}

/** Merges the postings of common prefixes in advance: "a" alone has hundreds of thousands. */
export async function createPrefixFinder(
  words: InvertedIndex,
): Promise<PrefixFinder> {
  const postingsByNode = new Map<number, Uint32Array>();
  const mergeCommonChildren = async (node: number): Promise<void> => {
    const {start, end} = getChildren(words.trie, node);
    for (const child of range(start, end)) {
      if (getPrefixPostings(words, child).length > MAX_SORTED_POSTING_COUNT) {
        await setImmediate();
        postingsByNode.set(child, mergeWordPostings(words, child));
        await mergeCommonChildren(child);
      }
    }
  };
  await mergeCommonChildren(ROOT_NODE);

  return prefix => {
    const node = findNode(words.trie, prefix);
    return node === null
      ? new Uint32Array()
      : (postingsByNode.get(node) ?? mergeWordPostings(words, node));
  };
}
