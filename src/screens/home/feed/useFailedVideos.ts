import {useState} from 'react';
import {useIsOnline} from '@/hooks/device/useIsOnline';
import type {Slide} from './slides';

interface FailedVideos {
  isPlayable(slide: Slide): boolean;
  recordFailure(slide: Slide): void;
}

/** Tracks the videos that failed. A change of connectivity clears them, since the network may have been the cause. */
export function useFailedVideos(): FailedVideos {
  const isOnline = useIsOnline();
  const [wasOnline, setWasOnline] = useState(isOnline);
  const [failedKeys, setFailedKeys] = useState<Slide['youtubeKey'][]>([]);
  if (isOnline !== wasOnline) {
    setWasOnline(isOnline);
    setFailedKeys([]);
  }
  return {
    isPlayable: ({youtubeKey}) =>
      isOnline && youtubeKey !== null && !failedKeys.includes(youtubeKey),
    recordFailure: ({youtubeKey}) => setFailedKeys([...failedKeys, youtubeKey]),
  };
}
