import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {SkeletonBlock} from '@/components/feedback/Skeleton';
import {useScreenLayout} from '@/hooks/layout/useScreenLayout';
import {radii, spacing} from '@/styles/tokens';
import {LEVEL_RING_SIZE} from './ProfileIdentity';

const TILE_HEIGHT = {phone: 76, tablet: 130};
const TILE_GAP = 10;

export function ProfileSkeleton(): ReactNode {
  const device = useScreenLayout().isTablet ? 'tablet' : 'phone';
  const ringSize = LEVEL_RING_SIZE[device];
  const tileHeight = TILE_HEIGHT[device];
  return (
    <View style={styles.skeleton}>
      <View style={styles.row}>
        <SkeletonBlock
          width={ringSize}
          height={ringSize}
          borderRadius={radii.pill}
        />
        <View style={styles.column}>
          <SkeletonBlock width={130} height={20} />
          <SkeletonBlock width={170} height={14} />
        </View>
      </View>
      <View style={styles.row}>
        <SkeletonBlock
          width="54%"
          height={2 * tileHeight + TILE_GAP}
          borderRadius={radii.card}
        />
        <View style={styles.column}>
          <SkeletonBlock height={tileHeight} borderRadius={radii.card} />
          <SkeletonBlock height={tileHeight} borderRadius={radii.card} />
        </View>
      </View>
      <SkeletonBlock height={3 * tileHeight} borderRadius={radii.card} />
    </View>
  );
}

const styles = StyleSheet.create({
  skeleton: {
    gap: TILE_GAP,
    paddingHorizontal: spacing.gutter,
    paddingTop: spacing.sm,
  },
  row: {flexDirection: 'row', alignItems: 'center', gap: TILE_GAP},
  column: {flex: 1, gap: TILE_GAP},
});
