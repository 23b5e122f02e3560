import {mix} from 'polished';

import type {Artwork} from '../../sample-catalog/sampleSchemas.js';
import {createElement, createVerticalGradient} from '../svg.js';
import type {Scene, TerrainLayer} from './sceneTypes.js';
import {drawDunes} from './terrain/drawDunes.js';
import {drawForest} from './terrain/drawForest.js';
import {drawPeaks} from './terrain/drawPeaks.js';
import {drawSea} from './terrain/drawSea.js';
import {drawSkyline} from './terrain/drawSkyline.js';

type TerrainRenderer = (scene: Scene, layer: TerrainLayer) => string[];

const TERRAIN_RENDERERS: Record<Artwork['terrain'], TerrainRenderer> = {
  dunes: drawDunes,
  sea: drawSea,
  peaks: drawPeaks,
  forest: drawForest,
  skyline: drawSkyline,
};

/** The weight of the shadow color in each layer, farthest first. */
const SHADOW_WEIGHTS = [0.3, 0.56, 0.79, 1];

/** Returns the markup of each layer, farthest first. */
export function drawTerrainLayers(
  scene: Scene,
  terrain: Artwork['terrain'],
): string[] {
  const {horizonY, foregroundY, terrainScale, palette} = scene;
  return SHADOW_WEIGHTS.map((shadowWeight, index) => {
    const proximity = index / (SHADOW_WEIGHTS.length - 1);
    const layer: TerrainLayer = {
      index,
      baselineY: horizonY + (foregroundY - horizonY) * proximity,
      scale: terrainScale * (1 + proximity * 0.45),
      isForeground: proximity === 1,
    };
    const color = mix(shadowWeight, palette.shadow, palette.skyMiddle);
    const hazeColor = mix(0.2 * (1 - proximity), palette.light, color);
    const gradientId = `terrain${index}`;
    const gradient = createVerticalGradient(
      gradientId,
      [layer.baselineY - 20 * layer.scale, layer.baselineY + 70 * layer.scale],
      [
        [0, color],
        [1, hazeColor],
      ],
    );
    const shapes = TERRAIN_RENDERERS[terrain](scene, layer);
    return gradient + createElement('g', {fill: `url(#${gradientId})`}, shapes);
  });
}
