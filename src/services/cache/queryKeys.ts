import type {QueryKey} from '@tanstack/react-query';

/** The first element of the key of every query that the user's own writes and matches change. */
export const USER_DATA_KEY = 'userData';

export const HOME_QUERY_KEY = [USER_DATA_KEY, 'home'];

export function getTitleQueryKey(titleId: string): QueryKey {
  return ['title', titleId];
}
