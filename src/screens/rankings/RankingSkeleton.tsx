import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {SkeletonBlock} from '@/components/feedback/Skeleton';
import {radii, spacing} from '@/styles/tokens';
import {PODIUM_ORDER, PODIUM_STEPS, usePodiumScale} from './Podium';

const ROW_COUNT = 10;

export function RankingSkeleton(): ReactNode {
  const scale = usePodiumScale();
  return (
    <View style={styles.skeleton}>
      <View style={styles.podium}>
        {PODIUM_ORDER.map(index => {
          const {avatarSize, height} = PODIUM_STEPS[index];
          return (
            <View key={index} style={styles.column}>
              <SkeletonBlock
                width={avatarSize * scale}
                height={avatarSize * scale}
                borderRadius={radii.pill}
              />
              <SkeletonBlock width="70%" height={14} />
              <SkeletonBlock width="100%" height={height * scale} />
            </View>
          );
        })}
      </View>
      {Array.from({length: ROW_COUNT}, (_, index) => (
        <SkeletonBlock key={index} height={40} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  skeleton: {gap: spacing.md, padding: spacing.gutter, paddingTop: 60},
  podium: {flexDirection: 'row', alignItems: 'flex-end', gap: spacing.sm},
  column: {flex: 1, alignItems: 'center', gap: spacing.md},
});
