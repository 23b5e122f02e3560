import type {StreamingService} from '@/services/api/generated/api';
import {playSelectionHaptic} from '@/utils/haptics';
import {useUpdateSettings, useUser} from '../account/useAccount';

interface OwnServices {
  ownServiceIds: string[];
  isOwnService(service: StreamingService): boolean;
  toggleOwnService(service: StreamingService): void;
  sortOwnServicesFirst(services: StreamingService[]): StreamingService[];
}

export function useOwnServices(): OwnServices {
  const updateSettings = useUpdateSettings();
  const ownServiceIds = useUser()?.streamingServiceIds ?? [];
  const isOwnService = ({id}: StreamingService): boolean =>
    ownServiceIds.includes(id);

  function toggleOwnService(service: StreamingService): void {
    playSelectionHaptic();
    updateSettings({
      streamingServiceIds: isOwnService(service)
        ? ownServiceIds.filter(id => id !== service.id)
        : [...ownServiceIds, service.id],
    });
  }

  return {
    ownServiceIds,
    isOwnService,
    toggleOwnService,
    sortOwnServicesFirst: services => [
      ...services.filter(isOwnService),
      ...services.filter(service => !isOwnService(service)),
    ],
  };
}
