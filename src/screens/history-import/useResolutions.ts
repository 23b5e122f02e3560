import {useState} from 'react';
import type {Resolution} from '@/hooks/account/useHistoryImport';
import type {
  HistoryCounts,
  TitleSummary,
  UnmatchedHistoryEntry,
} from '@/services/api/generated/api';

interface Resolutions {
  chosenTitles: Map<UnmatchedHistoryEntry, TitleSummary>;
  /** `importedCounts` plus what the resolutions added. */
  counts: HistoryCounts;
  addResolution(resolution: Resolution): void;
}

function addCounts(left: HistoryCounts, right: HistoryCounts): HistoryCounts {
  return {
    watchlist: left.watchlist + right.watchlist,
    watched: left.watched + right.watched,
    favorites: left.favorites + right.favorites,
    ratings: left.ratings + right.ratings,
    keptRatings: left.keptRatings + right.keptRatings,
    keptRemovals: left.keptRemovals + right.keptRemovals,
  };
}

/** Tracks the titles that the user chose for unmatched entries. */
export function useResolutions(importedCounts: HistoryCounts): Resolutions {
  const [resolutions, setResolutions] = useState<Resolution[]>([]);
  return {
    chosenTitles: new Map(resolutions.map(({entry, title}) => [entry, title])),
    counts: resolutions
      .flatMap(({batchCounts}) => batchCounts)
      .reduce(addCounts, importedCounts),
    addResolution: resolution =>
      setResolutions(previous => [...previous, resolution]),
  };
}
