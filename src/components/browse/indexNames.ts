import type {StackParamList} from '@/navigation/routeTypes';

export type IndexName = StackParamList['Indexes']['index'];

export const INDEX_NAMES: IndexName[] = [
  'genres',
  'decades',
  'countries',
  'franchises',
  'dramas',
];
