import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {OutdatedTag} from '@/components/feedback/OutdatedTag';
import {QueryContent} from '@/components/feedback/QueryContent';
import {SkeletonBlock} from '@/components/feedback/Skeleton';
import {DetailHeader} from '@/components/layout/DetailHeader';
import {Screen} from '@/components/layout/Screen';
import {ScrollContent} from '@/components/layout/ScrollContent';
import {usePullToRefresh} from '@/hooks/feedback/usePullToRefresh';
import {useSubscriptionAdvice} from '@/hooks/watchlist/useStreamingServices';
import {radii, spacing} from '@/styles/tokens';
import {OwnServices, SuggestedServices} from './AdviceSections';

function AdviceSkeleton(): ReactNode {
  return (
    <View style={[styles.content, styles.skeleton]}>
      <SkeletonBlock height={124} borderRadius={radii.card} />
      <SkeletonBlock height={22} width={220} />
      <SkeletonBlock height={240} borderRadius={radii.card} />
      <SkeletonBlock height={240} borderRadius={radii.card} />
    </View>
  );
}

export function SubscriptionAdvisorScreen(): ReactNode {
  const {t} = useTranslation('streamingServices');
  const query = useSubscriptionAdvice();
  const refreshControl = usePullToRefresh(query.refetch);
  return (
    <Screen glowColor="violet">
      <DetailHeader heading={t('advisor.heading')} />
      <OutdatedTag query={query} />
      <QueryContent query={query} skeleton={<AdviceSkeleton />}>
        {advice => (
          <ScrollContent
            refreshControl={refreshControl}
            contentContainerStyle={styles.content}>
            <SuggestedServices advice={advice} />
            <OwnServices advice={advice} />
          </ScrollContent>
        )}
      </QueryContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: {paddingTop: spacing.sm},
  skeleton: {gap: spacing.md, paddingHorizontal: spacing.gutter},
});
