import {range} from 'es-toolkit';

import {createElement, type Point} from '../../svg.js';
import type {Scene, TerrainLayer} from '../sceneTypes.js';
import {drawSilhouette} from './drawSilhouette.js';

/** The right half of a conifer of height 1, from its apex to its base. */
const HALF_OUTLINE: Point[] = [
  [0, 1],
  [0.1, 0.72],
  [0.05, 0.73],
  [0.17, 0.46],
  [0.09, 0.48],
  [0.24, 0.2],
  [0.14, 0.22],
  [0.3, -0.1],
];
const TREE_OUTLINE: Point[] = [
  ...HALF_OUTLINE,
  ...HALF_OUTLINE.map(([x, y]): Point => [-x, y]).reverse(),
];

export function drawForest(scene: Scene, layer: TerrainLayer): string[] {
  const spacing = Math.round((17 + layer.index * 2) * layer.scale);
  const phase = scene.getRandom(0, Math.PI * 2);
  const ground = range(-spacing, scene.width + spacing, spacing).map(
    (x): Point => [
      x,
      layer.baselineY + (16 + Math.sin(x / 110 + phase) * 6) * layer.scale,
    ],
  );
  const treePaths = ground.map(base => createTreePath(scene, layer, base));
  return [
    drawSilhouette(scene, ground),
    createElement('path', {d: treePaths.join('')}),
  ];
}

function createTreePath(
  {lightX, lightRadius, getRandom}: Scene,
  {index, scale}: TerrainLayer,
  [baseX, baseY]: Point,
): string {
  // Trees are lower near the light, so that they do not occlude the motif.
  const lightDistance = Math.min(Math.abs(baseX - lightX) / lightRadius, 1.5);
  const height =
    getRandom(28, 52) *
    (1 + lightDistance ** 2 * (0.75 - index * 0.13)) *
    scale;
  const centerX = baseX + getRandom(-5, 5) * scale;
  const points = TREE_OUTLINE.map(([x, y]): Point => [
    centerX + x * height,
    baseY - y * height,
  ]);
  return `M${points.join(' ')}Z`;
}
