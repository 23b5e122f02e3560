import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {OutdatedTag} from '@/components/feedback/OutdatedTag';
import {QueryContent} from '@/components/feedback/QueryContent';
import {SkeletonBlock} from '@/components/feedback/Skeleton';
import {DetailHeader} from '@/components/layout/DetailHeader';
import {Screen} from '@/components/layout/Screen';
import {useQuizScopes} from '@/hooks/useQuizScopes';
import type {ScreenProps} from '@/navigation/routeTypes';
import {radii, spacing} from '@/styles/tokens';
import {BuilderForm} from './builder/BuilderForm';

const SKELETON_HEIGHTS = [46, 176, 160, 140];

function BuilderSkeleton(): ReactNode {
  return (
    <View style={styles.skeleton}>
      {SKELETON_HEIGHTS.map(height => (
        <SkeletonBlock key={height} height={height} borderRadius={radii.card} />
      ))}
    </View>
  );
}

export function QuizBuilderScreen({
  route,
}: ScreenProps<'QuizBuilder'>): ReactNode {
  const {t} = useTranslation('quiz');
  const query = useQuizScopes();
  const titleId = route.params?.titleId;
  return (
    <Screen glowColor="violet">
      <DetailHeader heading={t('builder.heading')} />
      <OutdatedTag query={query} />
      <QueryContent query={query} skeleton={<BuilderSkeleton />}>
        {scopes => (
          <BuilderForm key={titleId} scopes={scopes} initialTitleId={titleId} />
        )}
      </QueryContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  skeleton: {
    gap: spacing.md,
    paddingHorizontal: spacing.gutter,
    paddingTop: spacing.xs,
  },
});
