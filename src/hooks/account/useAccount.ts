import type {
  AccountChanges,
  Locale,
  ThemePreference,
  User,
} from '@/services/api/generated/api';
import {enqueueWrite} from '@/services/sync/enqueueWrite';
import {updateDeviceSettings} from '@/store/deviceSettingsSlice';
import {
  selectLocale,
  selectThemePreference,
  selectUser,
} from '@/store/selectors';
import type {SessionState} from '@/store/sessionSlice';
import {useAppDispatch, useAppSelector} from '../store/useStore';

export function useSessionStatus(): SessionState['status'] {
  return useAppSelector(state => state.session.status);
}

/** Null for a guest. */
export function useUser(): User | null {
  return useAppSelector(selectUser);
}

export function useLocale(): Locale {
  return useAppSelector(selectLocale);
}

export function useThemePreference(): ThemePreference {
  return useAppSelector(selectThemePreference);
}

/** A guest's theme and language stay on the device. */
export function useUpdateSettings(): (changes: AccountChanges) => void {
  const dispatch = useAppDispatch();
  const isSignedIn = useSessionStatus() === 'signedIn';
  return changes => {
    dispatch(updateDeviceSettings(changes));
    if (isSignedIn) {
      void dispatch(enqueueWrite({type: 'account', changes}));
    }
  };
}
