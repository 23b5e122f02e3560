import type {ReactNode} from 'react';
import {StyleSheet} from 'react-native';
import {getTintGradient} from '@/styles/colorUtils';
import {gradients, radii, spacing} from '@/styles/tokens';
import {AppText} from '../base/AppText';
import {Gradient} from '../base/Gradient';
import {RemoteImage} from '../base/RemoteImage';
import {Touchable} from '../base/Touchable';

const MIN_WIDTH_FOR_HEADLINE = 280;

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
  return (
    <Touchable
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
          variant={width < MIN_WIDTH_FOR_HEADLINE ? 'bodyStrong' : 'headline'}
          color="onColor"
          numberOfLines={2}>
          {name}
        </AppText>
        <AppText variant="caption" color="onColor">
          {caption}
        </AppText>
      </Gradient>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: {
    justifyContent: 'flex-end',
    borderRadius: radii.card,
    overflow: 'hidden',
  },
  texts: {paddingTop: spacing.xl, paddingHorizontal: 14, paddingBottom: 12},
});
