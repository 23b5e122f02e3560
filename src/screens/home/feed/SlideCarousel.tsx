import {useEffect, useRef, useState, type ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {useReducedMotion} from 'react-native-reanimated';
import {
  Carousel,
  type CarouselPanGesture,
  type CarouselRef,
} from 'react-native-reanimated-carousel';
import {Thumbnail} from '@/components/artwork/Thumbnail';
import {Touchable} from '@/components/base/Touchable';
import {useScreenLayout} from '@/hooks/layout/useScreenLayout';
import {useOpenTitle} from '@/hooks/navigation/useStackNavigation';
import {radii} from '@/styles/tokens';
import {getInitials} from '@/utils/getInitials';
import type {Slide} from './slides';
import {usePlayerSize} from './usePlayerSize';

const SLIDESHOW_INTERVAL_MS = 8000;
const PAN_THRESHOLD = 12;
/** To loop fewer slides, the carousel renders copies of them, which would mount a second player. */
const MIN_LOOP_SLIDE_COUNT = 3;
/** A release lands on the slide nearest to where its velocity leads in this time. */
const SNAP_MOMENTUM_SECONDS = 0.1;

/** Leaves vertical drags to the page. */
function configurePanGesture(gesture: CarouselPanGesture): void {
  gesture
    .activeOffsetX([-PAN_THRESHOLD, PAN_THRESHOLD])
    .failOffsetY([-PAN_THRESHOLD, PAN_THRESHOLD]);
}

interface SlideCarouselProps {
  slides: Slide[];
  currentIndex: number;
  /** Advances on a timer. */
  isSlideshow: boolean;
  onSnap(index: number): void;
  /** The player, drawn over the current slide's backdrop. */
  children: ReactNode;
}

export function SlideCarousel({
  slides,
  currentIndex,
  isSlideshow,
  onSnap,
  children,
}: SlideCarouselProps): ReactNode {
  const {contentWidth} = useScreenLayout();
  const {width, height} = usePlayerSize();
  const openTitle = useOpenTitle();
  const isMotionReduced = useReducedMotion();
  const carouselRef = useRef<CarouselRef>(null);
  const pressStartX = useRef(0);
  const [initialIndex] = useState(currentIndex);

  useEffect(() => {
    carouselRef.current?.scrollTo({index: currentIndex});
  }, [currentIndex]);

  return (
    <Carousel
      ref={carouselRef}
      data={slides}
      defaultIndex={initialIndex}
      loop={slides.length >= MIN_LOOP_SLIDE_COUNT}
      autoplay={isSlideshow && !isMotionReduced}
      autoplayInterval={SLIDESHOW_INTERVAL_MS}
      onConfigurePanGesture={configurePanGesture}
      snapMode="nearest"
      snapMomentum={SNAP_MOMENTUM_SECONDS}
      onSnapToItem={onSnap}
      style={{width: contentWidth, height}}
      renderItem={({item: {title}, index}) => (
        <Touchable
          label={title.name}
          tabIndex={index === currentIndex ? 0 : -1}
          onPressIn={({nativeEvent}) => {
            pressStartX.current = nativeEvent.pageX;
          }}
          onPress={({nativeEvent}) => {
            const isSwipe =
              Math.abs(nativeEvent.pageX - pressStartX.current) > PAN_THRESHOLD;
            if (!isSwipe) {
              openTitle(title.id);
            }
          }}
          style={styles.slide}>
          <Thumbnail
            path={title.backdropPath}
            width={width}
            tintSeed={title.name}
            fallbackText={getInitials(title.name)}
            style={[styles.backdrop, {height}]}>
            {index === currentIndex && (
              <View style={StyleSheet.absoluteFill}>{children}</View>
            )}
          </Thumbnail>
        </Touchable>
      )}
    />
  );
}

const styles = StyleSheet.create({
  slide: {alignSelf: 'center'},
  // The player or the image would take the drag from the carousel.
  backdrop: {borderRadius: radii.sheet, pointerEvents: 'none'},
});
