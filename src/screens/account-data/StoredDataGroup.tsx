import {GamepadIcon} from '@solar-icons/react-native/bold/gamepad';
import {LockKeyholeIcon} from '@solar-icons/react-native/bold/lock-keyhole';
import {PenIcon} from '@solar-icons/react-native/bold/pen';
import {UserRoundedIcon} from '@solar-icons/react-native/bold/user-rounded';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {SettingsGroup} from '@/components/base/SettingsGroup';
import {SettingsRow} from '@/components/base/SettingsRow';
import {useUser} from '@/hooks/account/useAccount';

const CATEGORIES = [
  {category: 'contact', icon: UserRoundedIcon, iconColor: 'blue'},
  {category: 'content', icon: PenIcon, iconColor: 'pink'},
  {category: 'identifiers', icon: LockKeyholeIcon, iconColor: 'amber'},
  {category: 'usage', icon: GamepadIcon, iconColor: 'green'},
] as const;

export function StoredDataGroup(): ReactNode {
  const {t} = useTranslation('history');
  const email = useUser()?.email ?? '';
  return (
    <SettingsGroup heading={t('stored.heading')}>
      {CATEGORIES.map(({category, ...appearance}) => (
        <SettingsRow
          key={category}
          {...appearance}
          label={t(`stored.${category}.label`)}
          description={t(`stored.${category}.description`, {email})}
        />
      ))}
    </SettingsGroup>
  );
}
