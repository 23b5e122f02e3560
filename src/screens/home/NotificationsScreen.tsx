import {BellIcon} from '@solar-icons/react-native/bold/bell';
import {SettingsIcon} from '@solar-icons/react-native/linear/settings';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '@/components/base/Button';
import {IconButton} from '@/components/base/IconButton';
import {EmptyState} from '@/components/feedback/EmptyState';
import {PagedQueryContent} from '@/components/feedback/PagedQueryContent';
import {DetailHeader} from '@/components/layout/DetailHeader';
import {Screen} from '@/components/layout/Screen';
import {useStackNavigation} from '@/hooks/navigation/useStackNavigation';
import {useNotifications} from '@/hooks/notifications/useNotifications';
import {NotificationRow, NotificationRowsSkeleton} from './NotificationRow';

export function NotificationsScreen(): ReactNode {
  const {t} = useTranslation('notifications');
  const navigation = useStackNavigation();
  const query = useNotifications();
  const settingsAction = {
    label: t('openSettings'),
    onPress: () => navigation.navigate('Settings'),
  };
  return (
    <Screen glowColor="violet">
      <DetailHeader heading={t('heading')}>
        {query.data?.length !== 0 && (
          <IconButton icon={SettingsIcon} {...settingsAction} />
        )}
      </DetailHeader>
      <PagedQueryContent
        query={query}
        skeleton={<NotificationRowsSkeleton />}
        renderItem={({item}) => <NotificationRow notification={item} />}
        emptyState={
          <EmptyState
            icon={BellIcon}
            message={t('empty')}
            caption={t('emptyCaption')}>
            <Button {...settingsAction} />
          </EmptyState>
        }
      />
    </Screen>
  );
}
