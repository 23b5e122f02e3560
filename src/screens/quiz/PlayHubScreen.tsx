import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Banner} from '@/components/feedback/Banner';
import {OutdatedTag} from '@/components/feedback/OutdatedTag';
import {Screen} from '@/components/layout/Screen';
import {ScrollContent} from '@/components/layout/ScrollContent';
import {TabHeader} from '@/components/layout/TabHeader';
import {StreakBadge} from '@/components/progress/StreakBadge';
import {usePullToRefresh} from '@/hooks/feedback/usePullToRefresh';
import {useLocalProgress} from '@/hooks/progress/useLocalProgress';
import {usePlayHub} from '@/hooks/quiz/usePlayHub';
import {spacing} from '@/styles/tokens';
import {ContinueCards} from './hub/ContinueCards';
import {DailyCard} from './hub/DailyCard';
import {LevelSummary, LevelSummarySkeleton} from './hub/LevelSummary';
import {ModeGrid} from './hub/ModeGrid';
import {ProgressLinks} from './hub/ProgressLinks';

/** Has no retry view, because practice must stay within reach when nothing loads. */
export function PlayHubScreen(): ReactNode {
  const {t} = useTranslation(['quiz', 'common']);
  const query = usePlayHub();
  const hub = query.data;
  const progress = useLocalProgress(hub?.progress);
  const refreshControl = usePullToRefresh(query.refetch);

  return (
    <Screen glowColor="violet">
      <TabHeader heading={t('hub.heading')}>
        {progress && <StreakBadge progress={progress} />}
      </TabHeader>
      <ScrollContent
        refreshControl={query.isEnabled ? refreshControl : undefined}>
        <OutdatedTag query={query} />
        {query.isLoadingError && (
          <Banner
            message={t('hub.offline')}
            action={{label: t('common:retry'), onPress: query.refetch}}
          />
        )}
        <View style={styles.sections}>
          {progress ? (
            <LevelSummary progress={progress} />
          ) : (
            !query.isLoadingError && <LevelSummarySkeleton />
          )}
          <DailyCard hub={hub} progress={progress} />
          <ContinueCards hub={hub} />
          <ModeGrid />
          <ProgressLinks hub={hub} />
        </View>
      </ScrollContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  sections: {gap: 10, paddingHorizontal: spacing.gutter},
});
