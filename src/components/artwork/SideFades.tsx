import type {ReactNode} from 'react';
import {useScreenLayout} from '@/hooks/layout/useScreenLayout';
import {sizes, spacing} from '@/styles/tokens';
import {EdgeFade} from './EdgeFade';

/** Fades both sides of its parent on a tablet, where content ends short of the screen's edges. */
export function SideFades(): ReactNode {
  const {contentWidth} = useScreenLayout();
  return (
    contentWidth === sizes.maxContentWidth && (
      <>
        <EdgeFade edge="left" length={spacing.gutter} />
        <EdgeFade edge="right" length={spacing.gutter} />
      </>
    )
  );
}
