import {useMutation, type UseMutationResult} from '@tanstack/react-query';
import type {ComponentRef, RefObject} from 'react';
import {PixelRatio, Platform, type View} from 'react-native';
import {captureRef} from 'react-native-view-shot';
import {useAdapters} from '@/adapters/AdaptersContext';

const IMAGE_PIXEL_WIDTH = 1080;
const IMAGE_PIXEL_HEIGHT = 1920;

type ViewRef = RefObject<ComponentRef<typeof View> | null>;

function captureImage(viewRef: ViewRef): Promise<string> {
  // view-shot reads `width` and `height` as points on iOS, and as pixels on Android.
  const pixelsPerUnit = Platform.OS === 'ios' ? PixelRatio.get() : 1;
  return captureRef(viewRef, {
    format: 'png',
    width: IMAGE_PIXEL_WIDTH / pixelsPerUnit,
    height: IMAGE_PIXEL_HEIGHT / pixelsPerUnit,
  });
}

/** Captures a 9:16 view as a PNG and opens the system's share sheet. */
export function useShareImage(): UseMutationResult<void, Error, ViewRef> {
  const {fileSharing} = useAdapters();
  return useMutation({
    mutationFn: async (viewRef: ViewRef) =>
      fileSharing.shareImage(await captureImage(viewRef)),
  });
}
