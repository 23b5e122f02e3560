import {useQuery, type UseQueryResult} from '@tanstack/react-query';
import {
  getHome,
  type Home,
  type TitleSummary,
} from '@/services/api/generated/api';
import {HOME_QUERY_KEY} from '@/services/cache/queryKeys';
import {usePendingWrites} from '../store/useWriteQueue';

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
