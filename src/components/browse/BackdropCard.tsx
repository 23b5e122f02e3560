import type {ReactNode} from 'react';
import {StyleSheet} from 'react-native';
import {getTintGradient} from '@/styles/colorUtils';
import {gradients, spacing} from '@/styles/tokens';
import {AppText} from '../base/AppText';
import {TouchableCard} from '../base/Card';
import {Gradient} from '../base/Gradient';
import {RemoteImage} from '../base/RemoteImage';

const MIN_BANNER_WIDTH = 280;

interface BackdropCardProps {
  name: string;
  caption: string;
  backdropPath: string | null;
  width: number;
  height: number;
  onPress(): void;
}

/** A name over a backdrop, or over a tint when the image is missing. */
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
    <TouchableCard
      label={`${name}, ${caption}`}
      onPress={onPress}
      style={[styles.card, {width, minHeight: height}]}>
      <Gradient
        colors={getTintGradient(name)}
        direction="diagonal"
        style={StyleSheet.absoluteFill}
      />
      <RemoteImage path={backdropPath} kind="backdrop" width={width} />
      <Gradient
        colors={gradients.captionScrim}
        direction="vertical"
        style={styles.texts}>
        <AppText
          variant={isBanner ? 'headline' : 'bodyStrong'}
          color="onColor"
          numberOfLines={isBanner ? 2 : 1}>
          {name}
        </AppText>
        <AppText variant="caption" color="onColor">
          {caption}
        </AppText>
      </Gradient>
    </TouchableCard>
  );
}

const styles = StyleSheet.create({
  card: {
    justifyContent: 'flex-end',
    padding: 0,
  },
  texts: {paddingTop: spacing.xl, paddingHorizontal: 14, paddingBottom: 12},
});
