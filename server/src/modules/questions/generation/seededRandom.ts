import {hash} from 'node:crypto';

export interface SeededRandom {
  pickIndex(length: number): number;
  shuffleItems<Item>(items: Item[]): Item[];
}

/** Derives a question's few choices from `seed`, so that one catalog always gives one bank. */
export function createSeededRandom(seed: string): SeededRandom {
  const digest = hash('sha512', seed, 'buffer');
  let offset = 0;
  const readByte = (): number => digest.readUInt8(offset++ % digest.length);
  return {
    pickIndex: length => readByte() % length,
    shuffleItems: items =>
      items
        .map(item => ({item, sortKey: readByte()}))
        .sort((first, second) => first.sortKey - second.sortKey)
        .map(({item}) => item),
  };
}
