import {findFirstIndex} from './findFirstIndex.js';

interface TextStore {
  addBatch(texts: string[]): void;
  getText(position: number): string;
}

interface TextBatch {
  startPosition: number;
  endPosition: number;
  bytes: Buffer;
  /** The text at `index` within the batch runs from `offsets[index]` to `offsets[index + 1]`. */
  offsets: Uint32Array;
}

/** Keeps texts in buffers. As strings, they would take more memory and slow every garbage collection. */
export function createTextStore(): TextStore {
  const batches: TextBatch[] = [];
  return {
    addBatch: texts => {
      const startPosition = batches.at(-1)?.endPosition ?? 0;
      const offsets = new Uint32Array(texts.length + 1);
      let byteCount = 0;
      texts.forEach((text, index) => {
        byteCount += Buffer.byteLength(text);
        offsets[index + 1] = byteCount;
      });
      batches.push({
        startPosition,
        endPosition: startPosition + texts.length,
        bytes: Buffer.from(texts.join('')),
        offsets,
      });
    },
    getText: position => {
      const batch =
        batches[
          findFirstIndex(
            0,
            batches.length,
            index => position < (batches[index]?.endPosition ?? 0),
          )
        ];
      if (!batch) {
        throw new RangeError(`no text is stored at position ${position}`);
      }
      const index = position - batch.startPosition;
      return batch.bytes.toString(
        'utf8',
        batch.offsets[index],
        batch.offsets[index + 1],
      );
    },
  };
}
