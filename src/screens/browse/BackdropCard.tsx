import type {ReactNode} from 'react';
import {View} from 'react-native';
import {ArtworkCard} from '@/components/artwork/ArtworkCard';
import {AppText} from '@/components/base/AppText';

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
  return (
    <ArtworkCard
      label={`${name}, ${caption}`}
      backdropPath={backdropPath}
      width={width}
      minHeight={height}
      onPress={onPress}>
      <View>
        <AppText variant="headline" color="onColor" numberOfLines={2}>
          {name}
        </AppText>
        <AppText variant="caption" color="onColor">
          {caption}
        </AppText>
      </View>
    </ArtworkCard>
  );
}
