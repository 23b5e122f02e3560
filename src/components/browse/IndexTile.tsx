import type {ReactNode} from 'react';
import {StyleSheet} from 'react-native';
import {applyOpacity} from '@/styles/colorUtils';
import {useColors} from '@/styles/theme';
import type {ColorName} from '@/styles/tokens';
import {AppText} from '../base/AppText';
import {TouchableCard} from '../base/Card';
import {Gradient} from '../base/Gradient';
import type {TouchableProps} from '../base/Touchable';

export const INDEX_TILE_SIZE = {width: 120, height: 100};
const TINTS: ColorName[] = [
  'violet',
  'amber',
  'green',
  'blue',
  'pink',
  'diamond',
  'flame',
];

interface IndexTileProps extends Omit<TouchableProps, 'label'> {
  name: string;
  caption?: string;
  /** The two oversized characters behind the name. */
  monogram: string;
  /** The tile's position in its list, which selects the tint. */
  tileIndex: number;
  /** Drawn over the tile. */
  children?: ReactNode;
}

export function IndexTile({
  name,
  caption,
  monogram,
  tileIndex,
  style,
  children,
  ...touchableProps
}: IndexTileProps): ReactNode {
  const tint = useColors()[TINTS[tileIndex % TINTS.length] ?? 'violet'];
  return (
    <TouchableCard
      label={caption ? `${name}, ${caption}` : name}
      style={[styles.tile, style]}
      {...touchableProps}>
      <Gradient
        colors={[applyOpacity(tint, 0.34), applyOpacity(tint, 0.05)]}
        direction="diagonal"
        style={StyleSheet.absoluteFill}
      />
      <AppText
        aria-hidden
        variant="display"
        align="right"
        allowFontScaling={false}
        style={[styles.monogram, {color: applyOpacity(tint, 0.2)}]}>
        {monogram}
      </AppText>
      <AppText variant="bodyStrong">{name}</AppText>
      {caption !== undefined && <AppText variant="caption">{caption}</AppText>}
      {children}
    </TouchableCard>
  );
}

const styles = StyleSheet.create({
  tile: {
    minHeight: INDEX_TILE_SIZE.height,
    justifyContent: 'flex-end',
    padding: 12,
  },
  monogram: {
    position: 'absolute',
    top: -16,
    right: -4,
    width: 200,
    fontSize: 80,
    lineHeight: 96,
    letterSpacing: -3,
  },
});
