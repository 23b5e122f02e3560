import {useEffect, useEffectEvent, type ReactNode} from 'react';
import type {TrailerPlayerProps} from '@/adapters/DeviceAdapters';
import {FakeTrailerPlayer} from '../adapters/FakeTrailerPlayer';

const TRAILER_DURATION_MS = 30_000;
const PROGRESS_INTERVAL_MS = 1000;
const FAILING_YOUTUBE_KEY = 'unavailable';

/** Reports progress and ends as a video would, or fails for `FAILING_YOUTUBE_KEY`. */
export function SimulatedTrailerPlayer(props: TrailerPlayerProps): ReactNode {
  const reportPosition = useEffectEvent((positionMs: number) => {
    if (props.youtubeKey === FAILING_YOUTUBE_KEY) {
      props.onError();
    } else if (positionMs < TRAILER_DURATION_MS) {
      props.onProgress?.(positionMs / TRAILER_DURATION_MS);
    } else if (positionMs === TRAILER_DURATION_MS) {
      props.onEnd();
    }
  });

  useEffect(() => {
    let positionMs = 0;
    const timer = setInterval(() => {
      positionMs += PROGRESS_INTERVAL_MS;
      reportPosition(positionMs);
    }, PROGRESS_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [props.youtubeKey]);

  return <FakeTrailerPlayer {...props} />;
}
