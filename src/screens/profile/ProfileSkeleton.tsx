import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {SkeletonBlock} from '@/components/feedback/Skeleton';
import {radii, spacing} from '@/styles/tokens';

export function ProfileSkeleton(): ReactNode {
  return (
    <View style={styles.skeleton}>
      <View style={styles.row}>
        <SkeletonBlock width={82} height={82} borderRadius={radii.pill} />
        <View style={styles.column}>
          <SkeletonBlock width={130} height={20} />
          <SkeletonBlock width={170} height={14} />
        </View>
      </View>
      <View style={styles.row}>
        <SkeletonBlock width="54%" height={162} borderRadius={radii.card} />
        <View style={styles.column}>
          <SkeletonBlock height={76} borderRadius={radii.card} />
          <SkeletonBlock height={76} borderRadius={radii.card} />
        </View>
      </View>
      <SkeletonBlock height={250} borderRadius={radii.card} />
    </View>
  );
}

const styles = StyleSheet.create({
  skeleton: {
    gap: 10,
    paddingHorizontal: spacing.gutter,
    paddingTop: spacing.sm,
  },
  row: {flexDirection: 'row', alignItems: 'center', gap: 10},
  column: {flex: 1, gap: 10},
});
