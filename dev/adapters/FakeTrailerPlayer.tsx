import type {ReactNode} from 'react';
import {View} from 'react-native';
import type {TrailerPlayerProps} from '@/adapters/DeviceAdapters';

/**
 * Transparent, so that the backdrop behind it shows. The view carries the player's
 * props, so a Jest test can call `fireEvent(view, 'end')` or `fireEvent(view, 'error')`.
 */
export function FakeTrailerPlayer(props: TrailerPlayerProps): ReactNode {
  return <View testID={`trailer-player-${props.youtubeKey}`} {...props} />;
}
