import {range} from 'es-toolkit';

import {createPolygon, type Point} from '../../svg.js';
import type {Scene, TerrainLayer} from '../sceneTypes.js';
import {drawSilhouette} from './drawSilhouette.js';

const SAMPLE_INTERVAL = 8;

export function drawDunes(
  scene: Scene,
  {index, baselineY, scale}: TerrainLayer,
): string[] {
  const {width, palette, getRandom} = scene;
  const frequency = 1 / (getRandom(80, 115) * scale);
  // Adjacent layers are roughly in antiphase, so that their ridges overlap.
  const phase = index * Math.PI + getRandom(0, 2.4);
  const ridge = range(0, width + SAMPLE_INTERVAL, SAMPLE_INTERVAL).map(
    (x): Point => {
      const angle = x * frequency + phase;
      return [
        x,
        baselineY +
          (Math.sin(angle) * 17 + Math.sin(angle * 2) * 4 - 6) * scale,
      ];
    },
  );
  const highlightEdge = ridge.map(([x, y]): Point => [
    x,
    y + (1 - Math.sin(x * frequency + phase + 0.9)) * 5 * scale,
  ]);
  return [
    drawSilhouette(scene, ridge),
    createPolygon([...ridge, ...highlightEdge.reverse()], {
      fill: palette.skyMiddle,
      'fill-opacity': 0.3 - index * 0.05,
    }),
  ];
}
