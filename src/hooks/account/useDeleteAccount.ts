import {useMutation, type UseMutationResult} from '@tanstack/react-query';
import {deleteAccount} from '@/services/api/generated/api';
import {discardSession} from '@/services/session/endSession';
import {useAppDispatch} from '../store/useStore';

/** Not a queued write: the user must learn at once whether the account is gone. */
export function useDeleteAccount(): UseMutationResult<void, Error, void> {
  const dispatch = useAppDispatch();
  return useMutation({
    mutationFn: () => deleteAccount(),
    onSuccess: () => dispatch(discardSession()),
  });
}
