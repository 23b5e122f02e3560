import {useEffect} from 'react';
import {synchronizeAccount} from '@/services/sync/synchronizeAccount';
import {selectOwnerId} from '@/store/selectors';
import {useIsForeground} from '../device/useIsForeground';
import {useIsOnline} from '../device/useIsOnline';
import {useAppDispatch, useAppSelector} from './useStore';

export const SYNC_RETRY_INTERVAL_MS = 15_000;

/** Synchronizes at sign-in, on reconnect and on foreground, and keeps retrying after a failure. */
export function useAutomaticSync(): void {
  const dispatch = useAppDispatch();
  const ownerId = useAppSelector(selectOwnerId);
  const hasSyncFailed = useAppSelector(state => state.appStatus.hasSyncFailed);
  const isOnline = useIsOnline();
  const isForeground = useIsForeground();
  const canSync = isOnline && isForeground;

  useEffect(() => {
    if (canSync) {
      void dispatch(synchronizeAccount());
    }
  }, [dispatch, canSync, ownerId]);

  useEffect(() => {
    if (canSync && hasSyncFailed) {
      const timer = setInterval(
        () => dispatch(synchronizeAccount()),
        SYNC_RETRY_INTERVAL_MS,
      );
      return () => clearInterval(timer);
    }
  }, [dispatch, canSync, hasSyncFailed]);
}
