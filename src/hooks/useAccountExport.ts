import {useMutation, type UseMutationResult} from '@tanstack/react-query';
import {useAdapters} from '@/adapters/AdaptersContext';
import {
  exportAccountData,
  type ExportFormat,
} from '@/services/api/generated/api';

const EXPORT_TIMEOUT_MS = 60_000;

/** Downloads the export and opens the system's share sheet. */
export function useAccountExport(
  format: ExportFormat,
): UseMutationResult<void, Error, void> {
  const {fileSharing} = useAdapters();
  return useMutation({
    mutationFn: async () =>
      fileSharing.shareTextFile(
        await exportAccountData(format, {timeout: EXPORT_TIMEOUT_MS}),
      ),
  });
}
