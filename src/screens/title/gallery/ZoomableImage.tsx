import {GalleryIcon} from '@solar-icons/react-native/bold/gallery';
import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {GestureDetector, usePinchGesture} from 'react-native-gesture-handler';
import Animated, {
  clamp,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import {Thumbnail} from '@/components/artwork/Thumbnail';

const MAX_SCALE = 4;

interface ZoomableImageProps {
  path: string;
  width: number;
  /** Undefined until the pager is measured. */
  height?: number;
  label: string;
}

/** A page of the viewer. A pinch enlarges the image around the fingers until they lift. */
export function ZoomableImage({
  path,
  width,
  height,
  label,
}: ZoomableImageProps): ReactNode {
  const scale = useSharedValue(1);
  const focalX = useSharedValue(0);
  const pinchGesture = usePinchGesture({
    onUpdate: event => {
      'worklet';
      scale.set(clamp(event.scale, 1, MAX_SCALE));
      focalX.set(event.focalX);
    },
    onFinalize: () => {
      'worklet';
      scale.set(withTiming(1));
    },
  });
  const zoomStyle = useAnimatedStyle(() => ({
    transform: [
      {translateX: (width / 2 - focalX.get()) * (scale.get() - 1)},
      {scale: scale.get()},
    ],
  }));
  return (
    <GestureDetector gesture={pinchGesture} touchAction="pan-x">
      <View
        accessible
        role="img"
        aria-label={label}
        style={[styles.page, {height}]}>
        <Animated.View style={zoomStyle}>
          <Thumbnail
            path={path}
            width={width}
            tintSeed={path}
            fallbackIcon={GalleryIcon}
            style={styles.image}
          />
        </Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  page: {justifyContent: 'center', overflow: 'hidden'},
  image: {borderRadius: 0},
});
