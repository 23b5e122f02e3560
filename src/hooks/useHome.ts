import {useQuery, type UseQueryResult} from '@tanstack/react-query';
import {
  getHome,
  type Home,
  type TitleSummary,
} from '@/services/api/generated/api';
import {USER_DATA_KEY} from '@/services/cache/queryKeys';
import {usePendingWrites} from './useWriteQueue';

export const HOME_QUERY_KEY = [USER_DATA_KEY, 'home'];

export function useHome(): UseQueryResult<Home> {
  return useQuery({
    queryKey: HOME_QUERY_KEY,
    queryFn: ({signal}) => getHome({signal}),
  });
}

/** Overlays the latest unsent `resume` write on `serverTitle`. */
export function useLastTitle(
  serverTitle: TitleSummary | null,
): TitleSummary | null {
  const resumeWrites = usePendingWrites().filter(
    write => write.type === 'resume',
  );
  return resumeWrites.at(-1)?.title ?? serverTitle;
}
