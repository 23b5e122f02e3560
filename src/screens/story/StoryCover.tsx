import type {ReactNode} from 'react';
import {View} from 'react-native';
import {PageFade} from '@/components/artwork/PageFade';
import {RemoteImage} from '@/components/artwork/RemoteImage';
import {TintFill} from '@/components/artwork/TintFill';
import {Gradient} from '@/components/base/Gradient';
import {useScreenLayout} from '@/hooks/layout/useScreenLayout';
import type {Story} from '@/services/api/generated/api';
import {gradients, LANDSCAPE_ASPECT_RATIO} from '@/styles/tokens';

const SCREEN_HEIGHT_FRACTION = 0.44;

export function useCoverHeight(): number {
  return Math.round(useScreenLayout().screenHeight * SCREEN_HEIGHT_FRACTION);
}

export function StoryCover({story}: {story: Story}): ReactNode {
  const {topPadding} = useScreenLayout();
  const height = useCoverHeight();
  return (
    <View aria-hidden style={{height}}>
      <TintFill seed={story.title} />
      <RemoteImage
        path={story.coverPath}
        kind="backdrop"
        width={height * LANDSCAPE_ASPECT_RATIO}
      />
      <Gradient
        colors={gradients.statusBarScrim}
        direction="vertical"
        style={{height: 2 * topPadding}}
      />
      <PageFade start={0.55} />
    </View>
  );
}
