import {expect, it} from 'vitest';
import {buildTrie} from '../memory-index/trie.js';
import {findSimilarPrefixes} from './findSimilarPrefixes.js';

const trie = await buildTrie(['mar', 'marte', 'matrix', 'natal']);

it.each([
  ['no typo', 'matrix', 0],
  ['a missing letter', 'matix', 1],
  ['an extra letter', 'mattrix', 1],
  ['a wrong letter', 'natrix', 1],
  ['two swapped letters', 'matirx', 1],
  ['two typos', 'natirx', 2],
  ['three typos', 'nztirx', Infinity],
])(
  'counts the typos of a word with %s',
  (_description, typedWord, expectedCount) => {
    const typoCounts = findSimilarPrefixes(trie, typedWord, 2)
      .filter(({prefix}) => prefix === 'matrix')
      .map(({typoCount}) => typoCount);

    expect(Math.min(...typoCounts)).toBe(expectedCount);
  },
);
