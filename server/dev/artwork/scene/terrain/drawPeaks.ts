import {range} from 'es-toolkit';

import {createPolygon, createVerticalGradient, type Point} from '../../svg.js';
import type {Scene, TerrainLayer} from '../sceneTypes.js';
import {drawSilhouette} from './drawSilhouette.js';

export function drawPeaks(scene: Scene, layer: TerrainLayer): string[] {
  const spacing = Math.round(150 * layer.scale);
  const baseY = layer.baselineY + 36 * layer.scale;
  const peaks = range(0, scene.width + spacing, spacing).map(x =>
    drawPeak(scene, layer, [x + scene.getRandom(-0.35, 0.35) * spacing, baseY]),
  );
  const facetGradient = createVerticalGradient(
    `facet${layer.index}`,
    [baseY - 90 * layer.scale, baseY],
    [
      [0, scene.palette.light],
      [1, scene.palette.light, 0],
    ],
  );
  return [
    facetGradient,
    ...peaks,
    drawSilhouette(scene, [
      [0, baseY - 1],
      [scene.width, baseY - 1],
    ]),
  ];
}

function drawPeak(
  scene: Scene,
  layer: TerrainLayer,
  [x, baseY]: Point,
): string {
  const {lightX, lightRadius, getRandom} = scene;
  // Peaks are lower near the light, so that they do not occlude the motif.
  const lightDistance = Math.min(Math.abs(x - lightX) / lightRadius, 1.5);
  const height =
    getRandom(40, 58) *
    (1 + lightDistance ** 2 * (0.8 - layer.index * 0.22)) *
    layer.scale;
  const lightDirection = x < lightX ? 1 : -1;
  const radius = (height * 0.7 + 90 * layer.scale) * lightDirection;
  const getPoint = (offset: number, elevation: number): Point => [
    x + offset * radius,
    baseY - elevation * height,
  ];

  const litSlope = [
    getPoint(0, 1),
    getPoint(0.28, getRandom(0.6, 0.7)),
    getPoint(0.42, getRandom(0.52, 0.64)),
    getPoint(1, 0),
  ];
  const shadedSlope = [
    getPoint(-1, 0),
    getPoint(-0.5, getRandom(0.45, 0.6)),
    getPoint(-0.3, getRandom(0.58, 0.7)),
  ];
  const ridge = [
    getPoint(0.3, 0),
    getPoint(0.02, 0.3),
    getPoint(0.12, 0.48),
    getPoint(-0.04, 0.7),
  ];
  return (
    createPolygon([...shadedSlope, ...litSlope]) +
    createPolygon([...litSlope, ...ridge], {
      fill: `url(#facet${layer.index})`,
      'fill-opacity': layer.isForeground ? 0 : 0.42 - layer.index * 0.12,
    })
  );
}
