import {SettingsIcon} from '@solar-icons/react-native/linear/settings';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {IconButton} from '@/components/base/IconButton';
import {OutdatedTag} from '@/components/feedback/OutdatedTag';
import {QueryContent} from '@/components/feedback/QueryContent';
import {Screen} from '@/components/layout/Screen';
import {ScrollContent} from '@/components/layout/ScrollContent';
import {TabHeader} from '@/components/layout/TabHeader';
import {usePullToRefresh} from '@/hooks/feedback/usePullToRefresh';
import {useStackNavigation} from '@/hooks/navigation/useStackNavigation';
import {useProfile} from '@/hooks/progress/useProfile';
import {spacing} from '@/styles/tokens';
import {BestGenres} from './BestGenres';
import {LatestTrophies} from './LatestTrophies';
import {LibraryTiles} from './LibraryTiles';
import {ProfileIdentity} from './ProfileIdentity';
import {ProfileSkeleton} from './ProfileSkeleton';
import {QuizActivity} from './QuizActivity';
import {RecentRatings} from './RecentRatings';

export function ProfileScreen(): ReactNode {
  const {t} = useTranslation('profile');
  const navigation = useStackNavigation();
  const query = useProfile();
  const refreshControl = usePullToRefresh(query.refetch);
  return (
    <Screen glowColor="pink">
      <TabHeader heading={t('heading')}>
        <IconButton
          icon={SettingsIcon}
          label={t('settings')}
          onPress={() => navigation.navigate('Settings')}
        />
      </TabHeader>
      <QueryContent query={query} skeleton={<ProfileSkeleton />}>
        {profile => (
          <ScrollContent refreshControl={refreshControl}>
            <OutdatedTag query={query} />
            <View style={styles.summary}>
              <ProfileIdentity profile={profile} />
              <LibraryTiles profile={profile} />
              <QuizActivity profile={profile} />
            </View>
            <RecentRatings items={profile.ratings.recentItems} />
            <LatestTrophies profile={profile} />
            <BestGenres genres={profile.bestGenres} />
          </ScrollContent>
        )}
      </QueryContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  summary: {gap: 10, paddingHorizontal: spacing.gutter},
});
