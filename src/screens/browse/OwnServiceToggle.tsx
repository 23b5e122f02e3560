import {CheckCircleIcon} from '@solar-icons/react-native/bold/check-circle';
import {AddCircleIcon} from '@solar-icons/react-native/linear/add-circle';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '@/components/base/Button';
import {useUpdateSettings, useUser} from '@/hooks/useAccount';
import {playSelectionHaptic} from '@/utils/haptics';

export function OwnServiceToggle({serviceId}: {serviceId: string}): ReactNode {
  const {t} = useTranslation('browse');
  const updateSettings = useUpdateSettings();
  const ownServiceIds = useUser()?.streamingServiceIds ?? [];
  const isOwn = ownServiceIds.includes(serviceId);

  function toggleService(): void {
    playSelectionHaptic();
    updateSettings({
      streamingServiceIds: isOwn
        ? ownServiceIds.filter(id => id !== serviceId)
        : [...ownServiceIds, serviceId],
    });
  }

  return (
    <Button
      role="switch"
      aria-checked={isOwn}
      variant={isOwn ? 'secondary' : 'primary'}
      icon={isOwn ? CheckCircleIcon : AddCircleIcon}
      label={t(isOwn ? 'service.isOwn' : 'service.add')}
      onPress={toggleService}
    />
  );
}
