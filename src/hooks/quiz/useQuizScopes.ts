import {useQuery, type UseQueryResult} from '@tanstack/react-query';
import {getQuizScopes, type QuizScopes} from '@/services/api/generated/api';
import {USER_DATA_KEY} from '@/services/cache/queryKeys';

export function useQuizScopes(): UseQueryResult<QuizScopes> {
  return useQuery({
    queryKey: [USER_DATA_KEY, 'quizScopes'],
    queryFn: ({signal}) => getQuizScopes({signal}),
  });
}
