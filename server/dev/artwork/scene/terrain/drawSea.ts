import {range} from 'es-toolkit';

import {createElement, type Point} from '../../svg.js';
import type {Scene, TerrainLayer} from '../sceneTypes.js';
import {drawSilhouette} from './drawSilhouette.js';

const SAMPLE_INTERVAL = 5;
const REFLECTION_OFFSETS = [14, 23, 32, 41];

export function drawSea(scene: Scene, layer: TerrainLayer): string[] {
  const {width, palette, getRandom} = scene;
  const frequency = 1 / (getRandom(19, 25) * layer.scale);
  const phase = getRandom(0, 20);
  const crest = range(0, width + SAMPLE_INTERVAL, SAMPLE_INTERVAL).map(
    (x): Point => {
      const angle = x * frequency + phase;
      const displacement = Math.sin(angle) * 4.5 + Math.sin(angle * 0.4) * 3;
      return [x, layer.baselineY + displacement * layer.scale];
    },
  );
  const reflectionOffsets = layer.isForeground ? [] : REFLECTION_OFFSETS;
  return [
    drawSilhouette(scene, crest),
    createElement('polyline', {
      points: crest.join(' '),
      fill: 'none',
      stroke: palette.light,
      'stroke-width': 2,
      'stroke-opacity': 0.22,
    }),
    ...reflectionOffsets.map(offsetY => drawReflection(scene, layer, offsetY)),
  ];
}

function drawReflection(
  {lightX, lightRadius, palette, getRandom}: Scene,
  {index, baselineY, scale}: TerrainLayer,
  offsetY: number,
): string {
  const spread = lightRadius * (1 - index * 0.24);
  return createElement('ellipse', {
    cx: lightX + getRandom(-0.35, 0.35) * spread,
    cy: baselineY + offsetY * scale,
    rx: getRandom(0.25, 0.65) * spread,
    ry: 1.7 * scale,
    fill: palette.light,
    'fill-opacity': 0.65 - index * 0.2,
  });
}
