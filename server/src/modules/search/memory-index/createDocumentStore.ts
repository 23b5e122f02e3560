export interface SearchDocument<Id = unknown> {
  id: Id;
  fame: number;
  names: string;
}

interface DocumentStore<Id> {
  addBatch(documents: SearchDocument<Id>[]): void;
  /** Returns a function that reads the document at a position. */
  createReader(): (position: number) => SearchDocument<Id>;
}

function createReader<Id>(
  bytes: Buffer,
  offsets: Uint32Array,
): (position: number) => SearchDocument<Id> {
  return position => {
    const [id, fame, names] = JSON.parse(
      bytes.toString('utf8', offsets[position], offsets[position + 1]),
    );
    return {id, fame, names};
  };
}

/** Keeps the documents as JSON in one buffer. As objects, they would double the memory and slow every garbage collection. */
export function createDocumentStore<Id>(): DocumentStore<Id> {
  const buffers: Buffer[] = [];
  const offsets = [0];
  let byteCount = 0;
  return {
    addBatch: documents => {
      const texts = documents.map(({id, fame, names}) =>
        JSON.stringify([id, fame, names]),
      );
      for (const text of texts) {
        byteCount += Buffer.byteLength(text);
        offsets.push(byteCount);
      }
      buffers.push(Buffer.from(texts.join('')));
    },
    createReader: () =>
      createReader(Buffer.concat(buffers), new Uint32Array(offsets)),
  };
}
