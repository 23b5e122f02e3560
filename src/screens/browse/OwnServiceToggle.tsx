import {CheckCircleIcon} from '@solar-icons/react-native/bold/check-circle';
import {AddCircleIcon} from '@solar-icons/react-native/linear/add-circle';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '@/components/base/Button';
import {useOwnServices} from '@/hooks/watchlist/useOwnServices';
import type {StreamingService} from '@/services/api/generated/api';

export function OwnServiceToggle({
  service,
}: {
  service: StreamingService;
}): ReactNode {
  const {t} = useTranslation('browse');
  const {isOwnService, toggleOwnService} = useOwnServices();
  const isOwn = isOwnService(service);

  return (
    <Button
      role="switch"
      aria-checked={isOwn}
      variant={isOwn ? 'secondary' : 'primary'}
      icon={isOwn ? CheckCircleIcon : AddCircleIcon}
      label={t(isOwn ? 'service.isOwn' : 'service.add')}
      onPress={() => toggleOwnService(service)}
    />
  );
}
