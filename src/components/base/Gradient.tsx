import type {ReactNode} from 'react';
import type {ViewProps} from 'react-native';
import {useAdapters} from '@/adapters/AdaptersContext';
import {gradients} from '@/styles/tokens';

// On iOS, react-native-linear-gradient takes the point (0, 0) as unset and uses (0.5, 0).
const AXES = {
  horizontal: {start: {x: 0, y: 0.5}, end: {x: 1, y: 0.5}},
  vertical: {start: {x: 0.5, y: 0}, end: {x: 0.5, y: 1}},
  diagonal: {start: {x: 0.01, y: 0.01}, end: {x: 1, y: 1}},
};

interface GradientProps extends ViewProps {
  colors?: string[];
  locations?: number[];
  direction?: keyof typeof AXES;
}

export function Gradient({
  colors = gradients.action,
  direction = 'horizontal',
  ...viewProps
}: GradientProps): ReactNode {
  const {LinearGradient} = useAdapters();
  return <LinearGradient colors={colors} {...AXES[direction]} {...viewProps} />;
}
