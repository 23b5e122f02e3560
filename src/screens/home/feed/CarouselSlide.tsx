import {useRef, type ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import Animated, {
  useAnimatedStyle,
  type SharedValue,
} from 'react-native-reanimated';
import {Thumbnail} from '@/components/artwork/Thumbnail';
import {Touchable} from '@/components/base/Touchable';
import {useScreenLayout} from '@/hooks/layout/useScreenLayout';
import {useOpenTitle} from '@/hooks/navigation/useStackNavigation';
import type {TitleSummary} from '@/services/api/generated/api';
import {radii} from '@/styles/tokens';
import {getInitials} from '@/utils/getInitials';
import {getSlidePosition} from './slidePosition';
import {usePlayerSize} from './usePlayerSize';
import {PAN_THRESHOLD} from './useSlidePager';

interface CarouselSlideProps {
  title: TitleSummary;
  index: number;
  slideCount: number;
  position: SharedValue<number>;
  isCurrent: boolean;
  /** Drawn over the backdrop while `isCurrent` is true. */
  children: ReactNode;
}

export function CarouselSlide({
  title,
  index,
  slideCount,
  position,
  isCurrent,
  children,
}: CarouselSlideProps): ReactNode {
  const {contentWidth} = useScreenLayout();
  const {width, height} = usePlayerSize();
  const openTitle = useOpenTitle();
  const pressStartX = useRef(0);
  const offsetStyle = useAnimatedStyle(() => {
    const offset =
      getSlidePosition(index, position.get(), slideCount) - position.get();
    return {transform: [{translateX: offset * contentWidth}]};
  });

  return (
    <Animated.View aria-hidden={!isCurrent} style={[styles.slide, offsetStyle]}>
      <Touchable
        label={title.name}
        tabIndex={isCurrent ? 0 : -1}
        onPressIn={({nativeEvent}) => {
          pressStartX.current = nativeEvent.pageX;
        }}
        onPress={({nativeEvent}) => {
          const isSwipe =
            Math.abs(nativeEvent.pageX - pressStartX.current) > PAN_THRESHOLD;
          if (!isSwipe) {
            openTitle(title.id);
          }
        }}>
        <Thumbnail
          path={title.backdropPath}
          width={width}
          tintSeed={title.name}
          fallbackText={getInitials(title.name)}
          style={[styles.backdrop, {height}]}>
          {isCurrent && <View style={StyleSheet.absoluteFill}>{children}</View>}
        </Thumbnail>
      </Touchable>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  slide: {position: 'absolute', width: '100%', alignItems: 'center'},
  // The player or the image would take the drag from the carousel.
  backdrop: {borderRadius: radii.sheet, pointerEvents: 'none'},
});
