import type {ReactNode} from 'react';
import {StyleSheet, View, type StyleProp, type ViewStyle} from 'react-native';
import {useColors} from '@/styles/theme';
import {LANDSCAPE_ASPECT_RATIO, radii} from '@/styles/tokens';
import {AppText} from '../base/AppText';
import type {IconComponent} from '../base/IconComponent';
import {RemoteImage} from './RemoteImage';
import {TintFill} from './TintFill';

interface ThumbnailProps {
  path: string | null;
  kind?: 'backdrop' | 'still';
  width: number;
  /** Selects the tint that shows while the image is missing. */
  tintSeed: string;
  fallbackText?: string;
  fallbackIcon?: IconComponent;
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
  fallbackIcon: FallbackIcon,
  style,
  children,
}: ThumbnailProps): ReactNode {
  const {onColor} = useColors();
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
      {FallbackIcon && <FallbackIcon size={height * 0.3} color={onColor} />}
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
