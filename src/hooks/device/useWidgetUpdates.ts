import {useQuery} from '@tanstack/react-query';
import {useEffect, useRef} from 'react';
import {useAdapters} from '@/adapters/AdaptersContext';
import {listReleases} from '@/services/api/generated/api';
import {
  createSignedOutSnapshot,
  createWidgetSnapshot,
} from '@/services/widget/createWidgetSnapshot';
import {selectWatchlist} from '@/store/selectors';
import {useLocale, useSessionStatus} from '../account/useAccount';
import {useAppSelector} from '../store/useStore';

const RELEASES_STALE_TIME_MS = 60 * 60 * 1000;

/** Keeps the home-screen widget in step with the watchlist, unsent edits included, and the week's releases. */
export function useWidgetUpdates(): void {
  const {widgetStore} = useAdapters();
  const locale = useLocale();
  const isSignedIn = useSessionStatus() === 'signedIn';
  const watchlist = useAppSelector(selectWatchlist);
  const {data: releases, isLoading} = useQuery({
    queryKey: ['widgetReleases'],
    queryFn: ({signal}) => listReleases({}, {signal}),
    enabled: isSignedIn,
    staleTime: RELEASES_STALE_TIME_MS,
  });
  const savedJsonRef = useRef('');

  useEffect(() => {
    const snapshot = isSignedIn
      ? createWidgetSnapshot({watchlist, releases, locale}, new Date())
      : createSignedOutSnapshot(locale);
    // Every queued write makes a new `watchlist`, and most leave the widget as it is.
    const snapshotJson = JSON.stringify(snapshot);
    if (!isLoading && snapshotJson !== savedJsonRef.current) {
      savedJsonRef.current = snapshotJson;
      void widgetStore.saveSnapshot(snapshot);
    }
  }, [widgetStore, isLoading, isSignedIn, watchlist, releases, locale]);
}
