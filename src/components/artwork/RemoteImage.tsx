import {Image, type ImageProps} from 'expo-image';
import type {ReactNode} from 'react';
import {StyleSheet} from 'react-native';
import {useImageFailure} from '@/hooks/catalog/useImageFailure';
import {useImageUrl} from '@/hooks/catalog/useImageUrl';
import type {ImageKind} from '@/utils/getImageUrl';

const FADE_DURATION_MS = 180;

interface RemoteImageProps extends Omit<ImageProps, 'source'> {
  path: string | null;
  kind: ImageKind;
  /** The displayed width in points, which selects the size to download. */
  width: number;
}

/** A decorative catalog image that fills its parent, or nothing when `path` is null or fails to load. */
export function RemoteImage({
  path,
  kind,
  width,
  ...imageProps
}: RemoteImageProps): ReactNode {
  const url = useImageUrl(path, kind, width);
  const {hasFailed, recordFailure} = useImageFailure(path);
  if (url === null || hasFailed) {
    return null;
  }
  return (
    <Image
      source={url}
      recyclingKey={url}
      accessibilityLabel=""
      transition={FADE_DURATION_MS}
      style={StyleSheet.absoluteFill}
      onError={recordFailure}
      {...imageProps}
    />
  );
}
