import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {SkeletonBlock} from '@/components/feedback/Skeleton';
import {radii, spacing} from '@/styles/tokens';
import {useMatchLayout} from '../match/useMatchLayout';

const TILE_GRIDS = {
  compact: {rowCount: 1, columnCount: 2},
  regular: {rowCount: 3, columnCount: 3},
  tablet: {rowCount: 5, columnCount: 4},
};

interface SkeletonRowProps {
  blockCount: number;
  height: number;
}

function SkeletonRow({blockCount, height}: SkeletonRowProps): ReactNode {
  return (
    <View style={styles.row}>
      {Array.from({length: blockCount}, (_, index) => (
        <SkeletonBlock
          key={index}
          height={height}
          borderRadius={radii.card}
          style={styles.block}
        />
      ))}
    </View>
  );
}

export function BuilderSkeleton(): ReactNode {
  const {rowCount, columnCount} = TILE_GRIDS[useMatchLayout().size];
  return (
    <View style={styles.skeleton}>
      <SkeletonBlock height={46} borderRadius={radii.pill} />
      {Array.from({length: rowCount}, (_, index) => (
        <SkeletonRow key={index} blockCount={columnCount} height={80} />
      ))}
      <SkeletonRow blockCount={1} height={156} />
      <SkeletonRow blockCount={2} height={140} />
    </View>
  );
}

const styles = StyleSheet.create({
  skeleton: {
    gap: 10,
    paddingHorizontal: spacing.gutter,
    paddingTop: spacing.xs,
  },
  row: {flexDirection: 'row', gap: spacing.sm},
  block: {flex: 1},
});
