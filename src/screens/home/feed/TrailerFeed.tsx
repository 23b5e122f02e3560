import {useIsFocused} from '@react-navigation/native';
import {useEffect, useState, type ReactNode} from 'react';
import {Easing, useSharedValue, withTiming} from 'react-native-reanimated';
import {useAdapters} from '@/adapters/AdaptersContext';
import {useIsForeground} from '@/hooks/device/useIsForeground';
import {PageDots} from './PageDots';
import {SlideCarousel} from './SlideCarousel';
import {SlideDetails} from './SlideDetails';
import {listSlidesAfter, type Slide} from './slides';
import {useFailedVideos} from './useFailedVideos';

/** Spans the interval between two of the player's progress reports. */
const PROGRESS_TIMING = {duration: 1000, easing: Easing.linear};

interface TrailerFeedProps {
  slides: Slide[];
  currentSlide: Slide;
  /** Whether more than half of the player is inside the viewport, as YouTube's terms require for autoplay. */
  isVisible: boolean;
  onSelect(titleId: string): void;
}

export function TrailerFeed({
  slides,
  currentSlide,
  isVisible,
  onSelect,
}: TrailerFeedProps): ReactNode {
  const {TrailerPlayer} = useAdapters();
  const isFocused = useIsFocused();
  const isForeground = useIsForeground();
  const {isPlayable, recordFailure} = useFailedVideos();
  const [isMuted, setIsMuted] = useState(true);
  const [endedCount, setEndedCount] = useState(0);
  const playedFraction = useSharedValue(0);

  const {youtubeKey} = currentSlide;
  const currentIndex = slides.indexOf(currentSlide);
  const nextSlides = listSlidesAfter(slides, currentSlide);
  const isActive = isVisible && isFocused && isForeground;
  const hasVideo = isPlayable(currentSlide);
  // `endedCount` restarts a video that is the only playable one.
  const playbackKey = `${youtubeKey}:${endedCount}`;

  useEffect(() => {
    playedFraction.set(hasVideo ? 0 : 1);
  }, [playedFraction, playbackKey, hasVideo, isActive]);

  function selectSlide(slide: Slide | undefined): void {
    if (slide) {
      onSelect(slide.title.id);
    }
  }

  function playNextVideo(): void {
    setEndedCount(endedCount + 1);
    selectSlide(nextSlides.find(isPlayable));
  }

  function skipFailedVideo(): void {
    recordFailure(currentSlide);
    playNextVideo();
  }

  return (
    <>
      <SlideCarousel
        // The carousel's offset is an index, which is valid for one order of slides only.
        key={slides.map(({title}) => title.id).join()}
        slides={slides}
        currentIndex={currentIndex}
        isSlideshow={isActive && !hasVideo}
        onSelect={index => selectSlide(slides[index])}>
        {isActive && hasVideo && youtubeKey !== null && (
          <TrailerPlayer
            key={playbackKey}
            youtubeKey={youtubeKey}
            isMuted={isMuted}
            onProgress={fraction =>
              playedFraction.set(withTiming(fraction, PROGRESS_TIMING))
            }
            onEnd={playNextVideo}
            onError={skipFailedVideo}
          />
        )}
      </SlideCarousel>
      <SlideDetails
        slide={currentSlide}
        hasVideo={hasVideo}
        isMuted={isMuted}
        onMutedChange={setIsMuted}
      />
      <PageDots
        slideCount={slides.length}
        currentIndex={currentIndex}
        playedFraction={playedFraction}
        onNext={() => selectSlide(nextSlides[0])}
      />
    </>
  );
}
