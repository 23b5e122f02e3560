import {signOut} from '@/services/session/endSession';
import {useAppDispatch} from '../store/useStore';
import {usePendingWrites} from '../store/useWriteQueue';

export function useSignOut(): {unsentWriteCount: number; signOut(): void} {
  const dispatch = useAppDispatch();
  // Opening a title queues a resume write, which the user does not see as an edit.
  const unsentWrites = usePendingWrites().filter(({type}) => type !== 'resume');
  return {
    unsentWriteCount: unsentWrites.length,
    signOut: () => void dispatch(signOut()),
  };
}
