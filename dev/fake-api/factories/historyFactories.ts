import {strToU8, zipSync} from 'fflate';
import type {PickedFile} from '@/adapters/FileSharing';
import type {
  HistoryActivity,
  HistoryCounts,
  HistoryEntry,
  HistoryPreview,
  UnmatchedHistoryEntry,
} from '@/services/api/generated/api';
import {createTitleSummary} from './catalogFactories';

const WATCHED_ACTIVITY: HistoryActivity = {
  listedAt: null,
  watchedAt: '2024-03-15T12:00:00.000Z',
  favoritedAt: null,
  rating: null,
  isBackup: false,
};

export function createHistoryCounts(
  overrides: Partial<HistoryCounts> = {},
): HistoryCounts {
  return {
    watchlist: 0,
    watched: 0,
    favorites: 0,
    ratings: 0,
    keptRatings: 0,
    keptRemovals: 0,
    ...overrides,
  };
}

export function createHistoryEntries(entryCount: number): HistoryEntry[] {
  return Array.from({length: entryCount}, (_, index) => ({
    titleId: `movie:${index + 1}`,
    activity: WATCHED_ACTIVITY,
  }));
}

export function createUnmatchedEntry(
  overrides: Partial<UnmatchedHistoryEntry> = {},
): UnmatchedHistoryEntry {
  return {
    name: 'Cidade',
    year: 2002,
    activity: WATCHED_ACTIVITY,
    candidates: [],
    ...overrides,
  };
}

export function createHistoryPreview(
  overrides: Partial<HistoryPreview> = {},
): HistoryPreview {
  return {
    status: 'ready',
    matchedCount: 2,
    sampleTitles: [createTitleSummary()],
    entries: createHistoryEntries(2),
    counts: createHistoryCounts({watched: 2}),
    unmatchedEntries: [],
    skippedEpisodeCount: 0,
    unnamedRowCount: 0,
    warnings: [],
    ...overrides,
  };
}

export function createPickedFile(
  name: string,
  content: string | Uint8Array = 'Name,Year\nBacurau,2019',
): PickedFile {
  const bytes = typeof content === 'string' ? strToU8(content) : content;
  return {name, byteCount: bytes.length, readBytes: async () => bytes};
}

export function createPickedArchive(
  textsByPath: Record<string, string>,
): PickedFile {
  const entries = Object.entries(textsByPath).map(([path, text]) => [
    path,
    new Uint8Array(strToU8(text)),
  ]);
  return createPickedFile(
    'letterboxd.zip',
    zipSync(Object.fromEntries(entries)),
  );
}
