import type {ReactNode} from 'react';
import {View} from 'react-native';
import type {TrailerPlayerProps} from '@/adapters/DeviceAdapters';

/** Transparent, so that the backdrop behind it shows. */
export function FakeTrailerPlayer({youtubeKey}: TrailerPlayerProps): ReactNode {
  return <View testID={`trailer-player-${youtubeKey}`} />;
}
