import {useLinkTo} from '@react-navigation/native';
import {useEffect, useEffectEvent} from 'react';
import {useAdapters} from '@/adapters/AdaptersContext';

/** Opens the screen of a pressed notification. The navigator must be ready when this mounts. */
export function NotificationLinks(): null {
  const {pushGateway} = useAdapters();
  const linkTo = useLinkTo();
  const openPath = useEffectEvent((path: string) => linkTo(`/${path}`));
  useEffect(
    () => pushGateway.onNotificationPress(path => openPath(path)),
    [pushGateway],
  );
  return null;
}
