import {useQuery, type UseQueryResult} from '@tanstack/react-query';
import {getPerson, type PersonDetails} from '@/services/api/generated/api';

export function usePerson(personId: number): UseQueryResult<PersonDetails> {
  return useQuery({
    queryKey: ['person', personId],
    queryFn: ({signal}) => getPerson(personId, {signal}),
  });
}
