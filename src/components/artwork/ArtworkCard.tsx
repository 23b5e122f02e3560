import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {applyOpacity} from '@/styles/colorUtils';
import {darkColors, LANDSCAPE_ASPECT_RATIO, spacing} from '@/styles/tokens';
import {TouchableCard} from '../base/Card';
import {Gradient} from '../base/Gradient';
import {RemoteImage} from './RemoteImage';
import {TintFill} from './TintFill';

const FADE_HEIGHT_RATIO = 0.25;
/** Keeps white text at a contrast of 4.5:1 over a white image. */
const TEXT_SCRIM = applyOpacity(darkColors.background, 0.58);
const FADE_COLORS = [applyOpacity(darkColors.background, 0), TEXT_SCRIM];
const SCRIM_COLORS = [TEXT_SCRIM, applyOpacity(darkColors.background, 0.9)];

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
      <Gradient
        colors={FADE_COLORS}
        direction="vertical"
        style={{height: Math.round(minHeight * FADE_HEIGHT_RATIO)}}
      />
      <View>
        <Gradient
          colors={SCRIM_COLORS}
          direction="vertical"
          style={StyleSheet.absoluteFill}
        />
        <View style={styles.content}>{children}</View>
      </View>
    </TouchableCard>
  );
}

const styles = StyleSheet.create({
  card: {justifyContent: 'flex-end', padding: 0},
  content: {gap: spacing.xs, padding: spacing.md, paddingTop: 0},
});
