import {useQuery, type UseQueryResult} from '@tanstack/react-query';
import {
  getProfile,
  type LibraryList,
  type Profile,
  type ProfileList,
} from '@/services/api/generated/api';
import {USER_DATA_KEY} from '@/services/cache/queryKeys';
import {applyWritesToLibrary} from '@/services/sync/applyWritesToLibrary';
import type {PendingWrite} from '@/services/sync/writes';
import {usePendingWrites} from '../store/useWriteQueue';

/** Only the recent items are known, so `count` is an estimate while an edit of an older title is pending. */
function overlayList(
  profile: Profile,
  list: LibraryList,
  writes: PendingWrite[],
): ProfileList {
  const {count, recentItems} = profile[list];
  const items = applyWritesToLibrary(recentItems, list, writes);
  return {
    count: count + items.length - recentItems.length,
    recentItems: items.map(item =>
      'stars' in item
        ? item
        : {title: item.title, stars: item.rating?.stars ?? null},
    ),
  };
}

export function useProfile(): UseQueryResult<Profile> {
  const writes = usePendingWrites();
  return useQuery({
    queryKey: [USER_DATA_KEY, 'profile'],
    queryFn: ({signal}) => getProfile({signal}),
    select: profile => ({
      ...profile,
      ratings: overlayList(profile, 'ratings', writes),
      watched: overlayList(profile, 'watched', writes),
      favorites: overlayList(profile, 'favorites', writes),
    }),
  });
}
