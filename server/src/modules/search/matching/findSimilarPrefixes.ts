import {
  findNode,
  getChildren,
  ROOT_NODE,
  type Trie,
} from '../memory-index/trie.js';

/** A missing or wrong letter is looked for up to this one: thousands of characters follow it. */
const LAST_CORRECTED_LETTER = 'z'.charCodeAt(0);

interface SimilarPrefix {
  node: number;
  prefix: string;
  typoCount: number;
}

/** Returns the prefixes in `trie` that are within `maxTypoCount` typos of `typedWord`. */
export function findSimilarPrefixes(
  trie: Trie,
  typedWord: string,
  maxTypoCount: number,
): SimilarPrefix[] {
  const results: SimilarPrefix[] = [];

  /** `prefix` is the text of `node`, and `rest` the typed letters that it does not yet account for. */
  function visitNode(
    node: number,
    prefix: string,
    rest: string,
    typoCount: number,
  ): void {
    const allowsTypo = typoCount < maxTypoCount;
    const letters = allowsTypo ? rest.charAt(0) : rest;
    const nextNode = findNode(trie, letters, node);
    if (rest === '') {
      results.push({node, prefix, typoCount});
    } else if (nextNode !== null) {
      visitNode(
        nextNode,
        prefix + letters,
        rest.slice(letters.length),
        typoCount,
      );
    }
    if (allowsTypo) {
      visitTypos(node, prefix, rest, typoCount + 1);
    }
  }

  function visitTypos(
    node: number,
    prefix: string,
    rest: string,
    typoCount: number,
  ): void {
    const restAfterLetter = rest.slice(1);
    const restWithSwap = rest.charAt(1) + rest.charAt(0) + rest.slice(2);
    visitNode(node, prefix, restWithSwap, typoCount);
    visitNode(node, prefix, restAfterLetter, typoCount); // An extra letter.
    const {start, end} = getChildren(trie, node);
    for (let child = start; child < end; child++) {
      const letter = trie.letters[child] ?? 0;
      if (letter > LAST_CORRECTED_LETTER) {
        break;
      }
      const childPrefix = prefix + String.fromCharCode(letter);
      visitNode(child, childPrefix, rest, typoCount); // A missing letter.
      visitNode(child, childPrefix, restAfterLetter, typoCount); // A wrong letter.
    }
  }

  visitNode(ROOT_NODE, '', typedWord, 0);
  return results;
}
