import {compact, groupBy, uniq} from 'es-toolkit';
import {normalizeName} from '../search/normalizeName.js';
import type {HistoryRow} from './historyRow.js';
import {mapInBatches} from './mapInBatches.js';

/** The rows, from any of the files, that describe one title. */
export interface RowGroup extends Pick<
  HistoryRow,
  'name' | 'year' | 'titleId' | 'imdbId' | 'type'
> {
  rows: HistoryRow[];
  /** The files have another film with this name and year. */
  hasNamesake: boolean;
}

export function createNameKey(name: string, year?: number | null): string {
  return `${normalizeName(name)}|${year}`;
}

function createGroups(
  rowLists: HistoryRow[][],
  hasNamesake: boolean,
): RowGroup[] {
  return rowLists.map(rows => {
    const {name = '', year, titleId, imdbId, type} = rows[0] ?? {};
    return {name, year, titleId, imdbId, type, rows, hasNamesake};
  });
}

function splitNamesakes(rows: HistoryRow[]): RowGroup[] {
  const hasNamesake = uniq(compact(rows.map(row => row.filmUri))).length > 1;
  return createGroups(
    hasNamesake
      ? Object.values(groupBy(rows, row => `uri:${row.filmUri}`))
      : [rows],
    hasNamesake,
  );
}

function createGroupKey({titleId, imdbId, name, year}: HistoryRow): string {
  const id = titleId ?? imdbId;
  return id ? `id:${id}` : createNameKey(name, year);
}

export async function groupRows(rows: HistoryRow[]): Promise<RowGroup[]> {
  const keyedRows = await mapInBatches(rows, row => ({
    row,
    key: createGroupKey(row),
  }));
  const groupLists = await mapInBatches(
    Object.values(groupBy(keyedRows, ({key}) => key)),
    entries => splitNamesakes(entries.map(({row}) => row)),
  );
  return groupLists.flat();
}
