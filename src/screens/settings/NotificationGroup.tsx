import {DangerCircleIcon} from '@solar-icons/react-native/bold/danger-circle';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {SettingsGroup} from '@/components/base/SettingsGroup';
import {SettingsRow, SettingsSwitchRow} from '@/components/base/SettingsRow';
import {NOTIFICATION_ICONS} from '@/components/notifications/notificationIcons';
import {useNotificationSettings} from '@/hooks/notifications/useNotificationSettings';
import type {NotificationPrefs} from '@/services/api/generated/api';
import {NOTIFICATION_TYPES} from '@/services/notifications/notificationTypes';

export function NotificationGroup({
  prefs,
}: {
  prefs: NotificationPrefs;
}): ReactNode {
  const {t} = useTranslation('settings');
  const {permission, requestPermission, openSystemSettings, setTypeEnabled} =
    useNotificationSettings();
  // The toggles follow the account, so a new phone can have one on before it has the permission.
  const hasEnabledType = NOTIFICATION_TYPES.some(type => prefs[type]);
  return (
    <SettingsGroup heading={t('notifications')}>
      {permission === 'denied' && (
        <SettingsRow
          role="link"
          icon={DangerCircleIcon}
          iconColor="warning"
          label={t('permission.openSettings')}
          description={t('permission.denied')}
          onPress={openSystemSettings}
        />
      )}
      {permission === 'missing' && hasEnabledType && (
        <SettingsRow
          icon={DangerCircleIcon}
          iconColor="warning"
          label={t('permission.allow')}
          description={t('permission.missing')}
          onPress={requestPermission}
        />
      )}
      {NOTIFICATION_TYPES.map(type => (
        <SettingsSwitchRow
          key={type}
          {...NOTIFICATION_ICONS[type]}
          label={t(`notificationType.${type}.label`)}
          description={t(`notificationType.${type}.description`)}
          isOn={prefs[type]}
          onChange={isOn => setTypeEnabled(type, isOn)}
        />
      ))}
    </SettingsGroup>
  );
}
