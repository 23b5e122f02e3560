import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {SkeletonBlock} from '@/components/feedback/Skeleton';
import {POSTER_HEIGHT_RATIO} from '@/components/titles/Poster';
import {useColors} from '@/styles/theme';
import {radii, sizes, spacing} from '@/styles/tokens';
import {
  HERO_POSTER_WIDTH,
  heroStyles,
  useBackdropLayout,
} from './hero/heroLayout';

const ACTION_COUNT = 4;

export function TitleSkeleton(): ReactNode {
  const {background} = useColors();
  const backdropLayout = useBackdropLayout();
  return (
    <View>
      <SkeletonBlock
        height={backdropLayout.height}
        style={[heroStyles.backdrop, backdropLayout]}
      />
      <View style={heroStyles.summary}>
        <View style={[heroStyles.posterFrame, {backgroundColor: background}]}>
          <SkeletonBlock
            width={HERO_POSTER_WIDTH}
            height={HERO_POSTER_WIDTH * POSTER_HEIGHT_RATIO}
          />
        </View>
        <View style={[heroStyles.texts, styles.lines]}>
          <SkeletonBlock width="80%" height={24} />
          <SkeletonBlock width="90%" height={14} />
          <SkeletonBlock width="60%" height={14} />
        </View>
      </View>
      <View style={styles.body}>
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
  body: {gap: 14, paddingHorizontal: spacing.gutter},
  actions: {flexDirection: 'row', gap: spacing.sm, marginBottom: spacing.sm},
  mainAction: {flexGrow: 1},
});
