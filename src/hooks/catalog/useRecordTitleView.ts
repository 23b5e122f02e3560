import {useEffect, useEffectEvent} from 'react';
import type {TitleDetails} from '@/services/api/generated/api';
import {recordViewedTitle} from '@/store/viewedTitlesSlice';
import {toTitleSummary} from '@/utils/toTitleSummary';
import {useAppDispatch} from '../store/useStore';
import {useEnqueueWrite} from '../store/useWriteQueue';

/** Records an opened title for offline search and for the user's other devices, once per opening. */
export function useRecordTitleView(title: TitleDetails): void {
  const dispatch = useAppDispatch();
  const enqueueWrite = useEnqueueWrite();

  const recordView = useEffectEvent(() => {
    const summary = toTitleSummary(title);
    dispatch(
      recordViewedTitle({
        ...summary,
        originalName: title.originalName,
        genreIds: title.genres.map(({id}) => id),
        countryCodes: title.countries.map(({code}) => code),
        streamingServiceIds: title.offers.subscription.map(({id}) => id),
      }),
    );
    enqueueWrite({type: 'resume', title: summary});
  });

  useEffect(() => recordView(), [title.id]);
}
