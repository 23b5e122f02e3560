import {useId, type ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import Svg, {Defs, LinearGradient, Rect, Stop} from 'react-native-svg';
import type {LinearGradientProps} from '@/adapters/DeviceAdapters';

export function SvgLinearGradient({
  colors,
  locations,
  start,
  end,
  style,
  children,
  ...viewProps
}: LinearGradientProps): ReactNode {
  const gradientId = useId();
  return (
    <View style={[styles.clipped, style]} {...viewProps}>
      <Svg width="100%" height="100%" style={styles.behindChildren}>
        <Defs>
          <LinearGradient
            id={gradientId}
            x1={start.x}
            y1={start.y}
            x2={end.x}
            y2={end.y}>
            {colors.map((color, index) => (
              <Stop
                key={index}
                offset={locations?.[index] ?? index / (colors.length - 1)}
                stopColor={color}
              />
            ))}
          </LinearGradient>
        </Defs>
        <Rect width="100%" height="100%" fill={`url(#${gradientId})`} />
      </Svg>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  clipped: {overflow: 'hidden'},
  behindChildren: {position: 'absolute', top: 0, left: 0, zIndex: -1},
});
