import type {Progress} from '@/services/api/generated/api';
import {
  applyPracticeWrites,
  INITIAL_PROGRESS,
} from '@/services/quiz/practiceProgress';
import {useSessionStatus} from '../account/useAccount';
import {useIsOnline} from '../device/useIsOnline';
import {useLevels} from '../quiz/usePracticePack';
import {usePendingWrites} from '../store/useWriteQueue';
import {useDeviceDate} from '../time/useCurrentTime';

/** Overlays unsent practice matches on `serverProgress`. A guest's progress consists of those matches alone. */
export function useLocalProgress<ServerProgress extends Progress | undefined>(
  serverProgress: ServerProgress,
): Progress | ServerProgress {
  const isGuest = useSessionStatus() === 'guest';
  const isOnline = useIsOnline();
  const today = useDeviceDate();
  const writes = usePendingWrites().filter(
    write => write.type === 'practiceMatch',
  );
  // Offline, cached progress can be days old, so its streak is evaluated for today.
  const hasOverlay = isGuest || !isOnline || writes.length > 0;
  const levels = useLevels(hasOverlay);
  const progress = isGuest ? INITIAL_PROGRESS : serverProgress;

  return hasOverlay && progress && levels
    ? applyPracticeWrites(progress, writes, levels, today)
    : serverProgress;
}
