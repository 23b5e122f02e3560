import {useState} from 'react';
import type {NativeScrollEvent, NativeSyntheticEvent} from 'react-native';

interface ScrollThreshold {
  isScrolled: boolean;
  /** Spread these on the scroll view or list. */
  scrollProps: {
    scrollEventThrottle: number;
    onScroll(event: NativeSyntheticEvent<NativeScrollEvent>): void;
  };
}

/** Tracks whether a list has scrolled past `offset`, rendering only when that changes. */
export function useScrollThreshold(offset: number): ScrollThreshold {
  const [isScrolled, setIsScrolled] = useState(false);
  return {
    isScrolled,
    scrollProps: {
      scrollEventThrottle: 32,
      onScroll: event =>
        setIsScrolled(event.nativeEvent.contentOffset.y > offset),
    },
  };
}
