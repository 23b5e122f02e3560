import {useQuery} from '@tanstack/react-query';
import {useAdapters} from '@/adapters/AdaptersContext';
import type {Level} from '@/services/api/generated/api';
import {
  downloadPracticePack,
  loadPracticePack,
} from '@/services/quiz/practicePack';
import {useLocale, useSessionStatus} from '../account/useAccount';

const VERSION_CHECK_INTERVAL_MS = 6 * 60 * 60 * 1000;

/** Keeps the device's pack current for the signed-in user's language. */
export function usePracticePackDownload(): void {
  const locale = useLocale();
  useQuery({
    queryKey: ['practicePackVersion', locale],
    queryFn: ({signal}) => downloadPracticePack(locale, signal),
    enabled: useSessionStatus() === 'signedIn',
    staleTime: VERSION_CHECK_INTERVAL_MS,
    refetchOnReconnect: true,
    persister: undefined,
  });
}

/** The pack's level thresholds and rank names. The pack is read only once `isEnabled` is true. */
export function useLevels(isEnabled: boolean): Level[] | undefined {
  const adapters = useAdapters();
  const locale = useLocale();
  return useQuery({
    queryKey: ['levels', locale],
    queryFn: async () => (await loadPracticePack(adapters, locale)).levels,
    enabled: isEnabled,
    staleTime: 'static',
    persister: undefined,
  }).data;
}
