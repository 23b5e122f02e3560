import type {ReactNode} from 'react';
import {View} from 'react-native';
import {AppText} from '../base/AppText';
import {ArtworkCard} from './ArtworkCard';

const MIN_BANNER_WIDTH = 280;

interface BackdropCardProps {
  name: string;
  caption: string;
  backdropPath: string | null;
  width: number;
  height: number;
  onPress(): void;
}

/** An `ArtworkCard` with a name and a caption. */
export function BackdropCard({
  name,
  caption,
  backdropPath,
  width,
  height,
  onPress,
}: BackdropCardProps): ReactNode {
  const isBanner = width >= MIN_BANNER_WIDTH;
  return (
    <ArtworkCard
      label={`${name}, ${caption}`}
      backdropPath={backdropPath}
      width={width}
      minHeight={height}
      onPress={onPress}>
      <View>
        <AppText
          variant={isBanner ? 'headline' : 'bodyStrong'}
          color="onColor"
          numberOfLines={isBanner ? 2 : 1}>
          {name}
        </AppText>
        <AppText variant="caption" color="onColor">
          {caption}
        </AppText>
      </View>
    </ArtworkCard>
  );
}
