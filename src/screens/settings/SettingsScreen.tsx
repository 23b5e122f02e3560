import {InfoCircleIcon} from '@solar-icons/react-native/bold/info-circle';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {SettingsGroup} from '@/components/base/SettingsGroup';
import {SettingsRow} from '@/components/base/SettingsRow';
import {DetailHeader} from '@/components/layout/DetailHeader';
import {Screen} from '@/components/layout/Screen';
import {ScrollContent} from '@/components/layout/ScrollContent';
import {useUser} from '@/hooks/account/useAccount';
import {useStackNavigation} from '@/hooks/navigation/useStackNavigation';
import {AccountSummary, SignInCard} from './AccountSummary';
import {AppVersion} from './AppVersion';
import {DeleteAccountRow} from './DeleteAccountRow';
import {LanguageRow} from './LanguageRow';
import {NotificationGroup} from './NotificationGroup';
import {SignOutRow} from './SignOutRow';
import {ThemePicker} from './ThemePicker';
import {UserDataGroup} from './UserDataGroup';

export function SettingsScreen(): ReactNode {
  const {t} = useTranslation('settings');
  const navigation = useStackNavigation();
  const user = useUser();
  return (
    <Screen glowColor="violet">
      <DetailHeader heading={t('heading')} />
      <ScrollContent>
        {user ? <AccountSummary user={user} /> : <SignInCard />}
        <SettingsGroup heading={t('appearance')}>
          <ThemePicker />
          <LanguageRow />
        </SettingsGroup>
        {user && <NotificationGroup prefs={user.notificationPrefs} />}
        {user && <UserDataGroup user={user} />}
        <SettingsGroup heading={t('about')}>
          <SettingsRow
            icon={InfoCircleIcon}
            label={t('credits.heading')}
            onPress={() => navigation.navigate('Credits')}
          />
        </SettingsGroup>
        {user && (
          <SettingsGroup heading={t('account')}>
            <SignOutRow />
            <DeleteAccountRow />
          </SettingsGroup>
        )}
        <AppVersion />
      </ScrollContent>
    </Screen>
  );
}
