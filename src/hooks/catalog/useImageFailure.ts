import {onlineManager} from '@tanstack/react-query';
import {useEffect, useState} from 'react';

interface ImageFailure {
  hasFailed: boolean;
  recordFailure(): void;
}

/** Tracks whether the image at `path` failed to load. A reconnect resets the failure. */
export function useImageFailure(path: string | null): ImageFailure {
  const [failedPath, setFailedPath] = useState<string | null>(null);
  useEffect(
    () =>
      onlineManager.subscribe(isOnline => {
        if (isOnline) {
          setFailedPath(null);
        }
      }),
    [],
  );
  return {
    hasFailed: path !== null && path === failedPath,
    recordFailure: () => setFailedPath(path),
  };
}
