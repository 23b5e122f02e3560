import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {useScreenLayout} from '@/hooks/layout/useScreenLayout';
import {applyOpacity} from '@/styles/colorUtils';
import {darkColors, LANDSCAPE_ASPECT_RATIO, spacing} from '@/styles/tokens';
import {TouchableCard} from '../base/Card';
import {Gradient} from '../base/Gradient';
import {RemoteImage} from './RemoteImage';
import {TintFill} from './TintFill';

const FADE_HEIGHT_RATIO = 0.25;
/** The middle stop keeps white text at a contrast of 4.5:1 over a white image. */
const SCRIM_COLORS = [0, 0.62, 0.92].map(opacity =>
  applyOpacity(darkColors.background, opacity),
);
const SCRIM_LOCATIONS = [0, 0.38, 1];
const LARGE_TEXT_SCRIM_LOCATIONS = [0, 0.28, 1];

interface ArtworkCardProps {
  label: string;
  backdropPath: string | null;
  width: number;
  minHeight: number;
  onPress(): void;
  /** `onColor` text, at the foot of the card. */
  children: ReactNode;
}

/** A card filled by a backdrop, or by a tint when there is none. */
export function ArtworkCard({
  label,
  backdropPath,
  width,
  minHeight,
  onPress,
  children,
}: ArtworkCardProps): ReactNode {
  const {fontScale, isLargeText} = useScreenLayout();
  const fadeHeight = Math.round(minHeight * FADE_HEIGHT_RATIO * fontScale);
  return (
    <TouchableCard
      label={label}
      onPress={onPress}
      style={[styles.card, {width, minHeight}]}>
      <TintFill seed={label} />
      <RemoteImage
        path={backdropPath}
        kind="backdrop"
        width={Math.max(width, minHeight * LANDSCAPE_ASPECT_RATIO)}
      />
      <View
        style={[
          styles.content,
          {paddingTop: fadeHeight},
          isLargeText && styles.largeTextContent,
        ]}>
        <Gradient
          colors={SCRIM_COLORS}
          locations={isLargeText ? LARGE_TEXT_SCRIM_LOCATIONS : SCRIM_LOCATIONS}
          direction="vertical"
          style={StyleSheet.absoluteFill}
        />
        {children}
      </View>
    </TouchableCard>
  );
}

const styles = StyleSheet.create({
  card: {justifyContent: 'flex-end', padding: 0},
  content: {gap: spacing.xs, padding: spacing.md},
  // Leaves some of the image clear of the scrim.
  largeTextContent: {marginTop: 72},
});
