import type {ReactNode} from 'react';
import {StyleSheet} from 'react-native';
import {applyOpacity} from '@/styles/colorUtils';
import {useColors} from '@/styles/theme';
import {Gradient} from '../base/Gradient';

/** Eased, because a linear fade shows a line where it ends. */
const OPACITY_STOPS = [1, 0.8, 0.45, 0.15, 0];

interface EdgeFadeProps {
  edge: 'top' | 'left' | 'right';
  /** How far the fade reaches from the edge, in points. */
  length: number;
}

/** Fades one edge of its parent's artwork into the page. `PageFade` covers the lower edge. */
export function EdgeFade({edge, length}: EdgeFadeProps): ReactNode {
  const {background} = useColors();
  const colors = OPACITY_STOPS.map(opacity =>
    applyOpacity(background, opacity),
  );
  return (
    <Gradient
      colors={edge === 'right' ? [...colors].reverse() : colors}
      direction={edge === 'top' ? 'vertical' : 'horizontal'}
      style={[
        styles.fade,
        styles[edge],
        edge === 'top' ? {height: length} : {width: length},
      ]}
    />
  );
}

const styles = StyleSheet.create({
  fade: {position: 'absolute', pointerEvents: 'none'},
  top: {top: 0, left: 0, right: 0},
  left: {top: 0, bottom: 0, left: -1},
  right: {top: 0, bottom: 0, right: -1},
});
