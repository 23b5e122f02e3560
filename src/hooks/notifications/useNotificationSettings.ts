import {useEffect, useState} from 'react';
import {useAdapters} from '@/adapters/AdaptersContext';
import type {NotificationType} from '@/services/api/generated/api';
import {useUpdateSettings} from '../account/useAccount';
import {useIsForeground} from '../device/useIsForeground';

interface NotificationSettings {
  /** `denied` follows a refused request; `missing` means that none has been made yet. */
  permission: 'granted' | 'missing' | 'denied';
  requestPermission(): Promise<boolean>;
  openSystemSettings(): Promise<void>;
  /** A type is enabled only once the system allows notifications. */
  setTypeEnabled(type: NotificationType, isEnabled: boolean): Promise<void>;
}

export function useNotificationSettings(): NotificationSettings {
  const {pushGateway} = useAdapters();
  const updateSettings = useUpdateSettings();
  const isForeground = useIsForeground();
  const [hasPermission, setHasPermission] = useState(true);
  const [wasDenied, setWasDenied] = useState(false);

  // The user can change the permission in the system's settings and come back.
  useEffect(() => {
    if (isForeground) {
      void pushGateway.hasPermission().then(setHasPermission);
    }
  }, [pushGateway, isForeground]);

  async function requestPermission(): Promise<boolean> {
    const isGranted = await pushGateway.requestPermission();
    setHasPermission(isGranted);
    setWasDenied(!isGranted);
    return isGranted;
  }

  async function setTypeEnabled(
    type: NotificationType,
    isEnabled: boolean,
  ): Promise<void> {
    if (!isEnabled || (await requestPermission())) {
      updateSettings({notificationPrefs: {[type]: isEnabled}});
    }
  }

  const ungrantedPermission = wasDenied ? 'denied' : 'missing';
  return {
    permission: hasPermission ? 'granted' : ungrantedPermission,
    requestPermission,
    openSystemSettings: pushGateway.openSystemSettings,
    setTypeEnabled,
  };
}
