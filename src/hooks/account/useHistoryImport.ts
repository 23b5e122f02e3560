import {useMutation, type UseMutationResult} from '@tanstack/react-query';
import {useState} from 'react';
import {useAdapters} from '@/adapters/AdaptersContext';
import {
  previewHistoryImport,
  type HistoryAnalysis,
  type HistoryCounts,
  type HistoryEntry,
  type HistoryFile,
  type TitleSummary,
  type UnmatchedHistoryEntry,
} from '@/services/api/generated/api';
import {
  getFileErrorReason,
  type FileErrorReason,
} from '@/services/history/HistoryFileError';
import {readHistoryFiles} from '@/services/history/readHistoryFiles';
import {uploadHistoryEntries} from '@/services/history/uploadHistoryEntries';
import {playSuccessHaptic} from '@/utils/haptics';
import {useAppDispatch} from '../store/useStore';

/** Covers the upload of 10 MB on a slow mobile connection. */
const PREVIEW_TIMEOUT_MS = 180_000;

export type AmbiguityAnswer = Pick<HistoryFile, 'list' | 'dateOrder'>;

export interface HistoryAnalysisState {
  analysis: HistoryAnalysis | undefined;
  isReadingFiles: boolean;
  isRequestPending: boolean;
  /** Why the device refused the files. */
  fileErrorReason: FileErrorReason | null;
  requestError: Error | null;
  pickFiles(): void;
  answerAmbiguity(fileIndex: number, answer: AmbiguityAnswer): void;
  retryRequest(): void;
  discardFiles(): void;
}

export function useHistoryAnalysis(): HistoryAnalysisState {
  const {fileSharing} = useAdapters();
  const reading = useMutation({
    mutationFn: async () => {
      const pickedFiles = await fileSharing.pickFiles();
      return pickedFiles.length > 0 ? readHistoryFiles(pickedFiles) : null;
    },
  });
  const request = useMutation({
    mutationFn: (files: HistoryFile[]) =>
      previewHistoryImport({files}, {timeout: PREVIEW_TIMEOUT_MS}),
  });
  const sentFiles = request.variables ?? [];
  return {
    analysis: request.data,
    isReadingFiles: reading.isPending,
    isRequestPending: request.isPending,
    fileErrorReason: reading.error && getFileErrorReason(reading.error),
    requestError: request.error,
    pickFiles: () => {
      request.reset();
      reading.mutate(undefined, {
        onSuccess: files => files && request.mutate(files),
      });
    },
    answerAmbiguity: (fileIndex, answer) =>
      request.mutate(
        sentFiles.map((file, index) =>
          index === fileIndex ? {...file, ...answer} : file,
        ),
      ),
    retryRequest: () => request.mutate(sentFiles),
    discardFiles: () => {
      reading.reset();
      request.reset();
    },
  };
}

interface HistoryUpload extends Pick<UseMutationResult, 'status' | 'error'> {
  sentCount: number;
  /** After a failure, continues with the batch that failed. */
  startUpload(): void;
}

export function useHistoryUpload(entries: HistoryEntry[]): HistoryUpload {
  const dispatch = useAppDispatch();
  const [sentCount, setSentCount] = useState(0);
  const {status, error, mutate} = useMutation({
    mutationFn: () =>
      dispatch(
        uploadHistoryEntries(entries.slice(sentCount), entryCount =>
          setSentCount(count => count + entryCount),
        ),
      ),
    onSuccess: playSuccessHaptic,
  });
  return {status, error, sentCount, startUpload: () => mutate()};
}

export interface Resolution {
  entry: UnmatchedHistoryEntry;
  title: TitleSummary;
  batchCounts: HistoryCounts[];
}

/** Imports an unmatched entry as the title that the user chose. */
export function useResolveHistoryEntry(
  entry: UnmatchedHistoryEntry,
  onResolve: (resolution: Resolution) => void,
): UseMutationResult<HistoryCounts[], Error, TitleSummary> {
  const dispatch = useAppDispatch();
  return useMutation({
    mutationFn: (title: TitleSummary) =>
      dispatch(
        uploadHistoryEntries([{titleId: title.id, activity: entry.activity}]),
      ),
    onSuccess: (batchCounts, title) => onResolve({entry, title, batchCounts}),
  });
}
