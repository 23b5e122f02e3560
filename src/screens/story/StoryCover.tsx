import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {Gradient} from '@/components/base/Gradient';
import {PageFade} from '@/components/base/PageFade';
import {RemoteImage} from '@/components/base/RemoteImage';
import {useScreenLayout} from '@/hooks/useScreenLayout';
import type {Story} from '@/services/api/generated/api';
import {getTintGradient} from '@/styles/colorUtils';
import {gradients} from '@/styles/tokens';
import {LANDSCAPE_ASPECT_RATIO} from '../title/Thumbnail';

const SCREEN_HEIGHT_FRACTION = 0.44;

export function useCoverHeight(): number {
  return Math.round(useScreenLayout().screenHeight * SCREEN_HEIGHT_FRACTION);
}

export function StoryCover({story}: {story: Story}): ReactNode {
  const {topPadding} = useScreenLayout();
  const height = useCoverHeight();
  return (
    <View aria-hidden style={{height}}>
      <Gradient
        colors={getTintGradient(story.title)}
        direction="diagonal"
        style={StyleSheet.absoluteFill}
      />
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
