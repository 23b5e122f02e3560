import {useMutation} from '@tanstack/react-query';
import {isAxiosError} from 'axios';
import {useTranslation} from 'react-i18next';
import {useAdapters} from '@/adapters/AdaptersContext';
import {
  exportAccountData,
  type ExportFormat,
} from '@/services/api/generated/api';
import {getErrorMessage} from '@/utils/apiErrors';

const EXPORT_TIMEOUT_MS = 60_000;

interface AccountExport {
  isPending: boolean;
  errorMessage: string | null;
  /** Downloads the export and opens the system's share sheet. */
  shareExport(): void;
}

export function useAccountExport(format: ExportFormat): AccountExport {
  const {t} = useTranslation('history');
  const {fileSharing} = useAdapters();
  const {isPending, error, mutate} = useMutation({
    mutationFn: async () =>
      fileSharing.shareTextFile(
        await exportAccountData(format, {timeout: EXPORT_TIMEOUT_MS}),
      ),
  });
  return {
    isPending,
    errorMessage:
      error &&
      (isAxiosError(error)
        ? getErrorMessage(error)
        : t('export.sharingFailed')),
    shareExport: () => mutate(),
  };
}
