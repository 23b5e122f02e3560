import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import Animated, {useAnimatedStyle, withTiming} from 'react-native-reanimated';
import {useScreenLayout} from '@/hooks/layout/useScreenLayout';
import {LANDSCAPE_ASPECT_RATIO} from '@/styles/tokens';
import {PageFade} from './PageFade';
import {RemoteImage} from './RemoteImage';

/** The blur hides all detail, so the smallest image size is enough. */
const IMAGE_WIDTH = 80;
const BLUR_RADIUS = 50;
const HEIGHT_BELOW_BACKDROP = 270;

interface AmbientBackdropProps {
  path?: string | null;
  isHidden?: boolean;
}

/** A blurred backdrop that tints the top of a `Screen` and fades into it. */
export function AmbientBackdrop({
  path = null,
  isHidden = false,
}: AmbientBackdropProps): ReactNode {
  const height =
    Math.ceil(useScreenLayout().contentWidth / LANDSCAPE_ASPECT_RATIO) +
    HEIGHT_BELOW_BACKDROP;
  const opacityStyle = useAnimatedStyle(() => ({
    opacity: withTiming(isHidden ? 0 : 1),
  }));
  if (path === null) {
    return null;
  }
  return (
    <Animated.View aria-hidden style={[styles.frame, {height}, opacityStyle]}>
      <View style={styles.image}>
        <RemoteImage
          path={path}
          kind="backdrop"
          width={IMAGE_WIDTH}
          contentFit="fill"
          blurRadius={BLUR_RADIUS}
        />
      </View>
      <PageFade start={0.1} />
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  frame: {position: 'absolute', top: 0, left: 0, right: 0, overflow: 'hidden'},
  // The frame shows the image's left side: the subject at the center blurs to gray.
  image: {
    position: 'absolute',
    top: '-90%',
    bottom: '-50%',
    left: '-15%',
    right: '-400%',
    opacity: 0.42,
  },
});
