import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import Svg, {Text as SvgText} from 'react-native-svg';
import {applyOpacity} from '@/styles/colorUtils';
import {useColors} from '@/styles/theme';
import {fonts, type ColorName} from '@/styles/tokens';
import {AppText} from '../base/AppText';
import {TouchableCard} from '../base/Card';
import {Gradient} from '../base/Gradient';
import type {TouchableProps} from '../base/Touchable';

export const INDEX_TILE_SIZE = {width: 120, height: 100};
const MONOGRAM_FONT_SIZE = {regular: 80, large: 120};
const MONOGRAM_BASELINE_RATIO = 0.76;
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
  isLarge?: boolean;
  /** Drawn over the tile. */
  children?: ReactNode;
}

export function IndexTile({
  name,
  caption,
  monogram,
  tileIndex,
  isLarge,
  style,
  children,
  ...touchableProps
}: IndexTileProps): ReactNode {
  const tint = useColors()[TINTS[tileIndex % TINTS.length] ?? 'violet'];
  const fontSize = MONOGRAM_FONT_SIZE[isLarge ? 'large' : 'regular'];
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
      <View aria-hidden style={styles.monogram}>
        <Svg width={2 * fontSize} height={fontSize}>
          <SvgText
            x={2 * fontSize}
            y={MONOGRAM_BASELINE_RATIO * fontSize}
            textAnchor="end"
            fontFamily={fonts.extraBold}
            fontSize={fontSize}
            letterSpacing={-3}
            fill={tint}
            opacity={0.2}>
            {monogram}
          </SvgText>
        </Svg>
      </View>
      <AppText variant={isLarge ? 'section' : 'bodyStrong'}>{name}</AppText>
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
  monogram: {position: 'absolute', top: 0, right: -4, pointerEvents: 'none'},
});
