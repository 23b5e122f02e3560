import type {ReactNode} from 'react';
import type {ViewProps} from 'react-native';
import {useAdapters} from '@/adapters/AdaptersContext';
import {gradients} from '@/styles/tokens';

const END_POINTS = {
  horizontal: {x: 1, y: 0},
  vertical: {x: 0, y: 1},
  diagonal: {x: 1, y: 1},
};

interface GradientProps extends ViewProps {
  colors?: string[];
  locations?: number[];
  direction?: keyof typeof END_POINTS;
}

export function Gradient({
  colors = gradients.action,
  direction = 'horizontal',
  ...viewProps
}: GradientProps): ReactNode {
  const {LinearGradient} = useAdapters();
  return (
    <LinearGradient
      colors={colors}
      start={{x: 0, y: 0}}
      end={END_POINTS[direction]}
      {...viewProps}
    />
  );
}
