import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {SkeletonBlock} from '@/components/feedback/Skeleton';
import {POSTER_HEIGHT_RATIO} from '@/components/titles/Poster';
import {radii, spacing} from '@/styles/tokens';
import {POSTER_WIDTH} from './WatchlistItemRow';

const ROW_COUNT = 5;

export function WatchlistSkeleton(): ReactNode {
  return (
    <View style={styles.page}>
      <SkeletonBlock height={66} borderRadius={radii.card} />
      <SkeletonBlock height={22} width={160} style={styles.heading} />
      {Array.from({length: ROW_COUNT}, (_, rowIndex) => (
        <View key={rowIndex} style={styles.row}>
          <SkeletonBlock
            width={POSTER_WIDTH}
            height={POSTER_WIDTH * POSTER_HEIGHT_RATIO}
          />
          <View style={styles.texts}>
            <SkeletonBlock height={16} width="70%" />
            <SkeletonBlock height={12} width="45%" />
            <SkeletonBlock height={28} width={64} borderRadius={8} />
          </View>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  page: {gap: 12, paddingHorizontal: spacing.gutter, paddingTop: spacing.xs},
  heading: {marginVertical: 6},
  row: {flexDirection: 'row', alignItems: 'center', gap: 14},
  texts: {flex: 1, gap: spacing.sm},
});
