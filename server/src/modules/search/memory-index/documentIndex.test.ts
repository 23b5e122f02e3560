import fc from 'fast-check';
import {chunk} from 'es-toolkit';
import {expect, it} from 'vitest';
import {buildDocumentIndex, findWholeNamePostings} from './documentIndex.js';
import {findPostings} from './invertedIndex.js';
import {MAX_SORTED_POSTING_COUNT} from './postingOperations.js';

const wordArbitrary = fc.string({
  unit: fc.constantFrom('a', 'b', 'я'),
  minLength: 1,
  maxLength: 3,
});
const wordListsArbitrary = fc.array(fc.array(wordArbitrary, {maxLength: 3}), {
  maxLength: 30,
});

async function* createRowBatches(wordLists) {
  const rows = wordLists.map(words => ({
    fame: 0,
    names: words.join(' '),
    summary: JSON.stringify(words),
  }));
  yield* chunk(rows, 7);
}

const buildIndex = wordLists =>
  buildDocumentIndex(createRowBatches(wordLists), JSON.parse);

it.each([
  {
    subject: 'a word',
    findPositions: (index, text) => findPostings(index.words, text),
    isMatch: (words, text) => words.includes(text),
  },
  {
    subject: 'a prefix',
    findPositions: (index, text) => index.findPrefixPostings(text),
    isMatch: (words, text) => words.some(word => word.startsWith(text)),
  },
  {
    subject: 'a whole name',
    findPositions: findWholeNamePostings,
    isMatch: (words, text) => words.join('') === text,
  },
])(
  'finds for $subject the documents that a scan finds',
  async ({findPositions, isMatch}) => {
    await fc.assert(
      fc.asyncProperty(
        wordListsArbitrary,
        wordArbitrary,
        async (wordLists, text) => {
          const index = await buildIndex(wordLists);

          const expectedPositions = [...wordLists.keys()].filter(position =>
            isMatch(wordLists[position], text),
          );
          expect([...findPositions(index, text)]).toEqual(expectedPositions);
        },
      ),
      {seed: 1},
    );
  },
);

it('lists each document of a common prefix once, in order', async () => {
  const wordLists = Array(MAX_SORTED_POSTING_COUNT).fill(['noite', 'noiva']);

  const index = await buildIndex(wordLists);

  expect([...index.findPrefixPostings('noi')]).toEqual([...wordLists.keys()]);
});

it('returns the summary of each position', async () => {
  const wordLists = fc.sample(fc.array(wordArbitrary), {seed: 1, numRuns: 20});

  const index = await buildIndex(wordLists);

  expect([...wordLists.keys()].map(index.getSummary)).toEqual(wordLists);
});
