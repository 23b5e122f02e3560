import {createTextStore} from './createTextStore.js';

/** What a search matches and ranks of a title or a person. */
export interface SearchDocument {
  fame: number;
  names: string;
}

export interface DocumentRow extends SearchDocument {
  filterTokens?: string[];
  summary: string;
}

export interface DocumentReader<Summary> {
  getDocument(position: number): SearchDocument;
  /** Returns what a search result shows. */
  getSummary(position: number): Summary;
}

export function createDocumentStore<Summary>(
  parseSummary: (text: string) => Summary,
): {addBatch(rows: DocumentRow[]): void; reader: DocumentReader<Summary>} {
  const fames: number[] = [];
  const names = createTextStore();
  const summaries = createTextStore();
  return {
    addBatch: rows => {
      fames.push(...rows.map(row => row.fame));
      names.addBatch(rows.map(row => row.names));
      summaries.addBatch(rows.map(row => row.summary));
    },
    reader: {
      getDocument: position => ({
        fame: fames[position] ?? 0,
        names: names.getText(position),
      }),
      getSummary: position => parseSummary(summaries.getText(position)),
    },
  };
}
