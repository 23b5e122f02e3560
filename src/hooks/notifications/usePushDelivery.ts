import {useQueryClient} from '@tanstack/react-query';
import {useEffect} from 'react';
import {useAdapters} from '@/adapters/AdaptersContext';
import {USER_DATA_KEY} from '@/services/cache/queryKeys';
import {receivePushMessages} from '@/services/notifications/receivePushMessages';
import {synchronizeAccount} from '@/services/sync/synchronizeAccount';
import {useSessionStatus} from '../account/useAccount';
import {useIsForeground} from '../device/useIsForeground';
import {useIsOnline} from '../device/useIsOnline';
import {useAppDispatch} from '../store/useStore';

const FOREGROUND_POLL_INTERVAL_MS = 60_000;

/** Fetches messages at sign-in, on reconnect and while in the foreground, and refreshes the data that they announce. */
export function usePushDelivery(): void {
  const {pushGateway} = useAdapters();
  const dispatch = useAppDispatch();
  const queryClient = useQueryClient();
  const isSignedIn = useSessionStatus() === 'signedIn';
  const isOnline = useIsOnline();
  const isForeground = useIsForeground();
  const canFetch = isSignedIn && isOnline && isForeground;

  useEffect(
    () =>
      pushGateway.onMessage(() => {
        void dispatch(synchronizeAccount());
        void queryClient.invalidateQueries({queryKey: [USER_DATA_KEY]});
      }),
    [pushGateway, dispatch, queryClient],
  );

  useEffect(() => {
    if (canFetch) {
      void receivePushMessages(pushGateway);
      const timer = setInterval(
        () => receivePushMessages(pushGateway),
        FOREGROUND_POLL_INTERVAL_MS,
      );
      return () => clearInterval(timer);
    }
  }, [pushGateway, canFetch]);
}
