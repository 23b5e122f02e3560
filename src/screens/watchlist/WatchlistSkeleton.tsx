import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {SkeletonBlock} from '@/components/feedback/Skeleton';
import {POSTER_HEIGHT_RATIO} from '@/components/titles/Poster';
import {
  useListColumnCount,
  useScreenLayout,
} from '@/hooks/layout/useScreenLayout';
import {radii, spacing} from '@/styles/tokens';
import {POSTER_WIDTH} from './WatchlistItemRow';

const ROW_COUNT = 5;

export function WatchlistSkeleton(): ReactNode {
  const {isTablet} = useScreenLayout();
  const columnCount = useListColumnCount();
  const posterWidth = POSTER_WIDTH[isTablet ? 'tablet' : 'phone'];
  return (
    <View style={styles.page}>
      <SkeletonBlock height={66} borderRadius={radii.card} />
      <SkeletonBlock height={22} width={160} style={styles.heading} />
      <View style={styles.rows}>
        {Array.from({length: ROW_COUNT * columnCount}, (_, index) => (
          <View
            key={index}
            style={[styles.row, {width: `${100 / columnCount}%`}]}>
            <SkeletonBlock
              width={posterWidth}
              height={posterWidth * POSTER_HEIGHT_RATIO}
            />
            <View style={styles.texts}>
              <SkeletonBlock height={16} width="70%" />
              <SkeletonBlock height={12} width="45%" />
              <SkeletonBlock height={28} width={64} borderRadius={8} />
            </View>
          </View>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  page: {gap: 12, paddingHorizontal: spacing.gutter, paddingTop: spacing.xs},
  heading: {marginVertical: 6},
  rows: {flexDirection: 'row', flexWrap: 'wrap', rowGap: 12},
  row: {flexDirection: 'row', alignItems: 'center', gap: 14},
  texts: {flex: 1, gap: spacing.sm},
});
