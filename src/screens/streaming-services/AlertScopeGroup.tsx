import {BellIcon} from '@solar-icons/react-native/bold/bell';
import {DangerCircleIcon} from '@solar-icons/react-native/bold/danger-circle';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {SettingsGroup} from '@/components/base/SettingsGroup';
import {SettingsRow, SettingsSwitchRow} from '@/components/base/SettingsRow';
import {useUpdateSettings, useUser} from '@/hooks/account/useAccount';
import {useStackNavigation} from '@/hooks/navigation/useStackNavigation';

export function AlertScopeGroup(): ReactNode {
  const {t} = useTranslation('streamingServices');
  const navigation = useStackNavigation();
  const updateSettings = useUpdateSettings();
  const user = useUser();
  const isLimited = user?.limitAlertsToOwnServices ?? false;
  return (
    <SettingsGroup>
      <SettingsSwitchRow
        icon={BellIcon}
        label={t('limitAlerts.label')}
        description={t(
          user?.streamingServiceIds.length
            ? 'limitAlerts.description'
            : 'limitAlerts.noSelection',
        )}
        isOn={isLimited}
        onChange={limitAlertsToOwnServices =>
          updateSettings({limitAlertsToOwnServices})
        }
      />
      {isLimited && !user?.notificationPrefs.availability && (
        <SettingsRow
          icon={DangerCircleIcon}
          iconColor="warning"
          label={t('alertsOff.label')}
          description={t('alertsOff.description')}
          onPress={() =>
            navigation.navigate('Settings', undefined, {pop: true})
          }
        />
      )}
    </SettingsGroup>
  );
}
