import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {SkeletonBlock} from '@/components/feedback/Skeleton';
import {POSTER_HEIGHT_RATIO} from '@/components/titles/Poster';
import {radii, sizes, spacing} from '@/styles/tokens';
import {HeroSummary} from './hero/HeroSummary';
import {useBackdropLayout} from './hero/useBackdropLayout';

const ACTION_COUNT = 4;

export function TitleSkeleton(): ReactNode {
  const backdropLayout = useBackdropLayout();
  return (
    <View>
      <SkeletonBlock height={backdropLayout.height} style={backdropLayout} />
      <HeroSummary
        renderPoster={width => (
          <SkeletonBlock width={width} height={width * POSTER_HEIGHT_RATIO} />
        )}
        actions={
          <View style={styles.actions}>
            {Array.from({length: ACTION_COUNT}, (_, index) => (
              <SkeletonBlock
                key={index}
                width={sizes.button}
                height={sizes.button}
                borderRadius={radii.pill}
                style={index === 0 && styles.mainAction}
              />
            ))}
          </View>
        }>
        <View style={styles.lines}>
          <SkeletonBlock width="80%" height={24} />
          <SkeletonBlock width="90%" height={14} />
          <SkeletonBlock width="60%" height={14} />
        </View>
      </HeroSummary>
      <View style={styles.body}>
        <SkeletonBlock width={130} height={20} />
        <SkeletonBlock height={116} borderRadius={radii.card} />
        <SkeletonBlock height={14} />
        <SkeletonBlock width="70%" height={14} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  lines: {gap: 10},
  body: {gap: 14, paddingTop: spacing.lg, paddingHorizontal: spacing.gutter},
  actions: {flexDirection: 'row', gap: spacing.sm},
  mainAction: {flexGrow: 1},
});
