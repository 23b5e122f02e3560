import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {applyOpacity} from '@/styles/colorUtils';
import {useColors} from '@/styles/theme';
import {radii, type ColorName} from '@/styles/tokens';
import type {IconComponent} from './IconComponent';

const ICON_SIZE_RATIO = 0.54;

export interface IconAppearance {
  icon: IconComponent;
  iconColor: ColorName;
}

interface IconTileProps extends IconAppearance {
  size: number;
}

/** An icon on a rounded square of its own color. */
export function IconTile({
  icon: Icon,
  iconColor,
  size,
}: IconTileProps): ReactNode {
  const color = useColors()[iconColor];
  const backgroundColor = applyOpacity(color, 0.16);

  return (
    <View style={[styles.tile, {width: size, height: size, backgroundColor}]}>
      <Icon size={Math.round(size * ICON_SIZE_RATIO)} color={color} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.poster,
  },
});
