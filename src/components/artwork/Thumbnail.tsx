import type {ReactNode} from 'react';
import {StyleSheet, View, type StyleProp, type ViewStyle} from 'react-native';
import {LANDSCAPE_ASPECT_RATIO, radii} from '@/styles/tokens';
import {AppText} from '../base/AppText';
import {RemoteImage} from './RemoteImage';
import {TintFill} from './TintFill';

interface ThumbnailProps {
  path: string | null;
  kind?: 'backdrop' | 'still';
  width: number;
  /** Selects the tint that shows while the image is missing. */
  tintSeed: string;
  fallbackText?: string;
  style?: StyleProp<ViewStyle>;
  /** Drawn over the image, centered. */
  children?: ReactNode;
}

/** A 16:9 image over a tinted tile. */
export function Thumbnail({
  path,
  kind = 'backdrop',
  width,
  tintSeed,
  fallbackText,
  style,
  children,
}: ThumbnailProps): ReactNode {
  const height = width / LANDSCAPE_ASPECT_RATIO;
  return (
    <View style={[styles.tile, {width, height}, style]}>
      <TintFill seed={tintSeed} />
      {fallbackText !== undefined && (
        <AppText
          aria-hidden
          variant="display"
          color="onColor"
          allowFontScaling={false}
          style={{fontSize: height * 0.4, lineHeight: height * 0.5}}>
          {fallbackText}
        </AppText>
      )}
      <RemoteImage path={path} kind={kind} width={width} />
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.poster,
    overflow: 'hidden',
  },
});
