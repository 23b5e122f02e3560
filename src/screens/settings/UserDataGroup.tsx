import {ImportIcon} from '@solar-icons/react-native/bold/import';
import {LockKeyholeIcon} from '@solar-icons/react-native/bold/lock-keyhole';
import {TicketIcon} from '@solar-icons/react-native/bold/ticket';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {SettingsGroup} from '@/components/base/SettingsGroup';
import {SettingsRow} from '@/components/base/SettingsRow';
import {useStackNavigation} from '@/hooks/navigation/useStackNavigation';
import type {User} from '@/services/api/generated/api';

export function UserDataGroup({user}: {user: User}): ReactNode {
  const {t} = useTranslation('settings');
  const navigation = useStackNavigation();
  const serviceCount = user.streamingServiceIds.length;
  return (
    <SettingsGroup heading={t('yourData')}>
      <SettingsRow
        icon={TicketIcon}
        iconColor="pink"
        label={t('myServices')}
        value={serviceCount > 0 ? String(serviceCount) : undefined}
        onPress={() => navigation.navigate('MyServices')}
      />
      <SettingsRow
        icon={ImportIcon}
        iconColor="blue"
        label={t('historyImport')}
        onPress={() => navigation.navigate('HistoryImport')}
      />
      <SettingsRow
        icon={LockKeyholeIcon}
        iconColor="green"
        label={t('accountData')}
        onPress={() => navigation.navigate('AccountData')}
      />
    </SettingsGroup>
  );
}
