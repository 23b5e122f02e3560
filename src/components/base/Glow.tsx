import {useId, type ReactNode} from 'react';
import {StyleSheet, View, type StyleProp, type ViewStyle} from 'react-native';
import Svg, {Defs, RadialGradient, Rect, Stop} from 'react-native-svg';

interface GlowProps {
  color: string;
  opacity?: number;
  /** The position and size of the ellipse, relative to the parent. */
  style: StyleProp<ViewStyle>;
}

/** An ellipse of color that fades to nothing at its edge. */
export function Glow({color, opacity = 0.26, style}: GlowProps): ReactNode {
  const gradientId = useId();
  return (
    <View aria-hidden style={[styles.glow, style]}>
      <Svg
        width="100%"
        height="100%"
        viewBox="0 0 100 100"
        preserveAspectRatio="none">
        <Defs>
          <RadialGradient id={gradientId}>
            <Stop offset={0} stopColor={color} stopOpacity={opacity} />
            <Stop offset={0.55} stopColor={color} stopOpacity={opacity * 0.4} />
            <Stop offset={1} stopColor={color} stopOpacity={0} />
          </RadialGradient>
        </Defs>
        <Rect width={100} height={100} fill={`url(#${gradientId})`} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  glow: {position: 'absolute', pointerEvents: 'none'},
});
