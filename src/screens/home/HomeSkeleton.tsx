import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {SkeletonBlock} from '@/components/feedback/Skeleton';
import {PosterGridSkeleton} from '@/components/titles/PosterGrid';
import {radii, sizes, spacing} from '@/styles/tokens';
import {usePlayerSize} from './feed/usePlayerSize';

export function HomeSkeleton(): ReactNode {
  const playerSize = usePlayerSize();
  return (
    <>
      <View style={styles.feed}>
        <SkeletonBlock {...playerSize} borderRadius={radii.sheet} />
        <SkeletonBlock width={200} height={22} />
        <SkeletonBlock width={160} height={12} />
        <SkeletonBlock
          width={220}
          height={sizes.button}
          borderRadius={radii.pill}
        />
      </View>
      <View style={styles.cards}>
        <SkeletonBlock height={86} borderRadius={radii.card} />
        <SkeletonBlock width={170} height={20} />
      </View>
      <PosterGridSkeleton />
    </>
  );
}

const styles = StyleSheet.create({
  feed: {alignItems: 'center', gap: 12, marginBottom: spacing.xl},
  cards: {gap: spacing.lg, padding: spacing.gutter},
});
