import type {ReactNode} from 'react';
import {StyleSheet} from 'react-native';
import {getTintGradient} from '@/styles/colorUtils';
import {Gradient} from '../base/Gradient';

/** Fills its parent with a gradient that is stable for `seed` and keeps white text legible. */
export function TintFill({seed}: {seed: string}): ReactNode {
  return (
    <Gradient
      colors={getTintGradient(seed)}
      direction="diagonal"
      style={StyleSheet.absoluteFill}
    />
  );
}
