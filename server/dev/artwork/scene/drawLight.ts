import {tint} from 'polished';

import type {Artwork} from '../../sample-catalog/sampleSchemas.js';
import {createElement, createPolygon, createVerticalGradient} from '../svg.js';
import type {Scene} from './sceneTypes.js';

const LIGHT_RENDERERS: Record<Artwork['light'], (scene: Scene) => string[]> = {
  disc: scene => [drawDisc(scene, 1, 1)],
  ringedDisc: scene => [
    drawDisc(scene, 1.56, 0.1),
    drawDisc(scene, 1.36, 0.15),
    drawDisc(scene, 1.17, 0.24),
    drawDisc(scene, 1, 1),
  ],
  arch: scene => [drawArch(scene, 1.02, 0.2), drawArch(scene, 0.92, 1)],
  beam: scene => [
    drawBeam(scene, 1.75, 0.1),
    drawBeam(scene, 1.35, 0.16),
    drawBeam(scene, 1, 0.85),
  ],
};

export function drawLight(scene: Scene, shape: Artwork['light']): string {
  const {lightY, lightRadius, horizonY, palette} = scene;
  const gradient = createVerticalGradient(
    'light',
    [lightY - lightRadius, horizonY],
    [
      [0, tint(0.68, palette.light)],
      [1, tint(0.1, palette.light)],
    ],
  );
  return (
    gradient +
    createElement('g', {fill: 'url(#light)'}, LIGHT_RENDERERS[shape](scene))
  );
}

function drawDisc(scene: Scene, scale: number, opacity: number): string {
  return createElement('circle', {
    cx: scene.lightX,
    cy: scene.lightY,
    r: scene.lightRadius * scale,
    'fill-opacity': opacity,
  });
}

function drawArch(scene: Scene, scale: number, opacity: number): string {
  const radius = scene.lightRadius * scale;
  const centerY = scene.lightY - scene.lightRadius * 0.28;
  return createElement('rect', {
    x: scene.lightX - radius,
    y: centerY - radius,
    width: radius * 2,
    height: scene.height + radius,
    rx: radius,
    'fill-opacity': opacity,
  });
}

function drawBeam(scene: Scene, scale: number, opacity: number): string {
  const {lightX, lightRadius, foregroundY} = scene;
  const topRadius = lightRadius * 0.3 * scale;
  const bottomRadius = lightRadius * 1.45 * scale;
  return createPolygon(
    [
      [lightX - topRadius, 0],
      [lightX + topRadius, 0],
      [lightX + bottomRadius, foregroundY],
      [lightX - bottomRadius, foregroundY],
    ],
    {'fill-opacity': opacity},
  );
}
