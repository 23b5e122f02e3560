import {createPolygon, type Point} from '../../svg.js';
import type {Scene} from '../sceneTypes.js';

/** Fills the area below `outline`, whose points run from left to right. */
export function drawSilhouette(
  {width, height}: Scene,
  outline: Point[],
): string {
  return createPolygon([...outline, [width * 2, height], [-width, height]]);
}
