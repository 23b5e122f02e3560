import {setImmediate} from 'node:timers/promises';
import {findFirstIndex} from './findFirstIndex.js';

export const ROOT_NODE = 0;
const NODES_PER_YIELD = 10_000;

/**
 * A prefix tree over sorted tokens. A node stands for one prefix, and is an index
 * into these arrays. Nodes are numbered breadth first, so siblings are adjacent.
 */
export interface Trie {
  /** The last UTF-16 code unit of each node's prefix. */
  letters: Uint16Array;
  /** A node's children run from `firstChildren[node]` to `firstChildren[node + 1]`. */
  firstChildren: Uint32Array;
  /** The tokens with a node's prefix run from `tokenStarts[node]` to `tokenEnds[node]`. */
  tokenStarts: Uint32Array;
  tokenEnds: Uint32Array;
}

/** From `start` up to, but not including, `end`. */
interface Range {
  start: number;
  end: number;
}

export async function buildTrie(sortedTokens: string[]): Promise<Trie> {
  const letters = [0];
  const depths = [0];
  const tokenStarts = [0];
  const tokenEnds = [sortedTokens.length];
  const firstChildren = [1];
  // The loop also visits the nodes that it appends.
  for (const [node, depth] of depths.entries()) {
    const getLetter = (index: number): number =>
      sortedTokens[index]?.charCodeAt(depth) ?? 0;
    const end = tokenEnds[node] ?? 0;
    let start = tokenStarts[node] ?? 0;
    if (sortedTokens[start]?.length === depth) {
      start++;
    }
    while (start < end) {
      const letter = getLetter(start);
      letters.push(letter);
      depths.push(depth + 1);
      tokenStarts.push(start);
      start = findFirstIndex(start, end, index => getLetter(index) > letter);
      tokenEnds.push(start);
    }
    firstChildren.push(letters.length);
    if (node % NODES_PER_YIELD === 0) {
      await setImmediate();
    }
  }
  return {
    letters: new Uint16Array(letters),
    firstChildren: new Uint32Array(firstChildren),
    tokenStarts: new Uint32Array(tokenStarts),
    tokenEnds: new Uint32Array(tokenEnds),
  };
}

export function getChildren({firstChildren}: Trie, node: number): Range {
  return {start: firstChildren[node] ?? 0, end: firstChildren[node + 1] ?? 0};
}

/** Returns the node for the prefix of `startNode` followed by `text`, or null if no token starts with that. */
export function findNode(
  trie: Trie,
  text: string,
  startNode = ROOT_NODE,
): number | null {
  let node = startNode;
  for (let index = 0; index < text.length; index++) {
    const letter = text.charCodeAt(index);
    const {start, end} = getChildren(trie, node);
    node = start;
    while (node < end && trie.letters[node] !== letter) {
      node++;
    }
    if (node === end) {
      return null;
    }
  }
  return node;
}

/** Returns the tokens that start with the node's prefix. */
export function getPrefixTokens(trie: Trie, node: number): Range {
  return {start: trie.tokenStarts[node] ?? 0, end: trie.tokenEnds[node] ?? 0};
}

/** Returns the token that equals the node's prefix, or an empty range. */
export function getExactToken(trie: Trie, node: number): Range {
  const tokens = getPrefixTokens(trie, node);
  const children = getChildren(trie, node);
  return children.start === children.end
    ? tokens
    : {start: tokens.start, end: getPrefixTokens(trie, children.start).start};
}
