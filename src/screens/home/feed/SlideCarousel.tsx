import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {GestureDetector} from 'react-native-gesture-handler';
import {useScreenLayout} from '@/hooks/layout/useScreenLayout';
import {CarouselSlide} from './CarouselSlide';
import type {Slide} from './slides';
import {usePlayerSize} from './usePlayerSize';
import {useSlidePager} from './useSlidePager';

interface SlideCarouselProps {
  slides: Slide[];
  currentIndex: number;
  /** Advances on a timer. */
  isSlideshow: boolean;
  onSelect(index: number): void;
  /** The player, drawn over the current slide's backdrop. */
  children: ReactNode;
}

export function SlideCarousel({
  slides,
  currentIndex,
  isSlideshow,
  onSelect,
  children,
}: SlideCarouselProps): ReactNode {
  const {contentWidth} = useScreenLayout();
  const {height} = usePlayerSize();
  const {position, panGesture} = useSlidePager({
    slideCount: slides.length,
    currentIndex,
    isSlideshow,
    onSelect,
  });

  return (
    <GestureDetector gesture={panGesture} touchAction="pan-y">
      <View style={[styles.viewport, {width: contentWidth, height}]}>
        {slides.map(({title}, index) => (
          <CarouselSlide
            key={title.id}
            title={title}
            index={index}
            slideCount={slides.length}
            position={position}
            isCurrent={index === currentIndex}>
            {children}
          </CarouselSlide>
        ))}
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({viewport: {overflow: 'hidden'}});
