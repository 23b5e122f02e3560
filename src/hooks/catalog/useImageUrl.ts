import {PixelRatio} from 'react-native';
import {resolveApiUrl} from '@/services/api/apiClient';
import {getImageUrl, type ImageKind} from '@/utils/getImageUrl';
import {useAppSelector} from '../store/useStore';

/** @param width The displayed width, in points. */
export function useImageUrl(
  path: string | null,
  kind: ImageKind,
  width: number,
): string | null {
  const imageBaseUrl = useAppSelector(
    state => state.session.account?.imageBaseUrl,
  );
  if (path === null || imageBaseUrl === undefined) {
    return null;
  }
  return getImageUrl(
    resolveApiUrl(imageBaseUrl),
    path,
    kind,
    PixelRatio.getPixelSizeForLayoutSize(width),
  );
}
