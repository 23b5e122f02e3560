import {useUser} from '@/hooks/useAccount';
import type {StreamingService} from '@/services/api/generated/api';

interface OwnServices {
  isOwnService(service: StreamingService): boolean;
  sortOwnServicesFirst(services: StreamingService[]): StreamingService[];
}

export function useOwnServices(): OwnServices {
  const ownServiceIds = useUser()?.streamingServiceIds ?? [];
  const isOwnService = ({id}: StreamingService): boolean =>
    ownServiceIds.includes(id);
  return {
    isOwnService,
    sortOwnServicesFirst: services => [
      ...services.filter(isOwnService),
      ...services.filter(service => !isOwnService(service)),
    ],
  };
}
