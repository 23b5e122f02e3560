import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import type {IconComponent} from '@/components/base/IconComponent';
import {applyOpacity} from '@/styles/colorUtils';
import {useColors} from '@/styles/theme';
import type {ColorName} from '@/styles/tokens';

export const TILE_WIDTH = 52;

export interface IconTileProps {
  icon: IconComponent;
  color: ColorName;
}

export function IconTile({icon: Icon, color}: IconTileProps): ReactNode {
  const tint = useColors()[color];
  return (
    <View style={[styles.tile, {backgroundColor: applyOpacity(tint, 0.16)}]}>
      <Icon size={28} color={tint} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    width: TILE_WIDTH,
    aspectRatio: 1,
    borderRadius: 14,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
