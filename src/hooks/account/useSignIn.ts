import {useMutation, type UseMutationResult} from '@tanstack/react-query';
import {sendSignInCode, verifySignInCode} from '@/services/api/generated/api';
import {startSession} from '@/services/session/startSession';
import {clearAccount} from '@/store/sessionSlice';
import {useAppDispatch} from '../store/useStore';
import {useThemePreference} from './useAccount';

export function useSendSignInCode(): UseMutationResult<void, Error, string> {
  return useMutation({mutationFn: (email: string) => sendSignInCode({email})});
}

export function useVerifySignInCode(
  email: string,
): UseMutationResult<void, Error, string> {
  const dispatch = useAppDispatch();
  const theme = useThemePreference();
  return useMutation({
    mutationFn: async (code: string) =>
      dispatch(startSession(await verifySignInCode({email, code, theme}))),
  });
}

export function useGuestMode(): {
  enterGuestMode(): void;
  exitGuestMode(): void;
} {
  const dispatch = useAppDispatch();
  return {
    enterGuestMode: () => dispatch(clearAccount('guest')),
    exitGuestMode: () => dispatch(clearAccount('signedOut')),
  };
}
