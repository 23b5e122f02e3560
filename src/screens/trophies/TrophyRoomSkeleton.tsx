import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {SkeletonBlock} from '@/components/feedback/Skeleton';
import {useTrophyGridLayout} from '@/components/progress/TrophyCard';
import {radii, spacing} from '@/styles/tokens';

const ROW_COUNT = 5;

export function TrophyGridSkeleton(): ReactNode {
  const {columnCount, columnWidth} = useTrophyGridLayout();
  return (
    <View style={styles.section}>
      <SkeletonBlock width={120} height={20} style={styles.heading} />
      <View style={styles.grid}>
        {Array.from({length: columnCount * ROW_COUNT}, (_, index) => (
          <SkeletonBlock
            key={index}
            width={columnWidth}
            height={150}
            borderRadius={radii.card}
          />
        ))}
      </View>
    </View>
  );
}

export function TrophyRoomSkeleton(): ReactNode {
  return (
    <>
      <View style={styles.section}>
        <SkeletonBlock height={122} borderRadius={radii.card} />
        <SkeletonBlock height={34} borderRadius={radii.pill} />
      </View>
      <TrophyGridSkeleton />
    </>
  );
}

const styles = StyleSheet.create({
  section: {
    gap: 12,
    marginHorizontal: spacing.gutter,
    marginVertical: spacing.xs,
  },
  heading: {marginTop: spacing.sm},
  grid: {flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm},
});
