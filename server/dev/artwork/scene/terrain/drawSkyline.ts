import {range} from 'es-toolkit';

import {createElement, type Point} from '../../svg.js';
import type {Scene, TerrainLayer} from '../sceneTypes.js';
import {drawSilhouette} from './drawSilhouette.js';

interface Building {
  left: number;
  top: number;
  width: number;
}

const WINDOW_COLUMN_COUNT = 3;
const WINDOW_ROW_COUNT = 6;
const LIT_WINDOW_PROBABILITY = 0.26;
const ANTENNA_PROBABILITY = 0.2;

export function drawSkyline(scene: Scene, layer: TerrainLayer): string[] {
  const buildings = createBuildings(scene, layer);
  const silhouette = drawSilhouette(
    scene,
    buildings.flatMap(building => createRoofOutline(scene, building)),
  );
  if (layer.isForeground) {
    return [silhouette];
  }
  const windows = createElement('path', {
    d: buildings.map(building => createWindowsPath(scene, building)).join(''),
    fill: scene.palette.light,
    'fill-opacity': 0.45 + layer.index * 0.15,
  });
  return [silhouette, windows];
}

function createBuildings(
  scene: Scene,
  {index, baselineY, scale}: TerrainLayer,
): Building[] {
  const {lightX, lightRadius, getRandom} = scene;
  const buildings: Building[] = [];
  let left = getRandom(-30, 0);
  while (left < scene.width) {
    const width = getRandom(26, 44) * scale;
    // Buildings are lower near the light, so that they do not occlude the motif.
    const lightDistance = Math.min(
      Math.abs(left + width / 2 - lightX) / lightRadius,
      1.4,
    );
    const height =
      getRandom(4, 42) * (1 + lightDistance ** 2 * (1.3 - index * 0.38));
    buildings.push({left, width, top: baselineY + (20 - height) * scale});
    left += width;
  }
  return buildings;
}

function createRoofOutline(
  {getRandom}: Scene,
  {left, top, width}: Building,
): Point[] {
  const hasAntenna = getRandom(0, 1) < ANTENNA_PROBABILITY;
  const inset = width * (hasAntenna ? 0.47 : 0.2);
  const structureTop =
    top - width * (hasAntenna ? 0.5 : Math.max(0, getRandom(-0.25, 0.25)));
  const right = left + width;
  return [
    [left, top],
    [left + inset, top],
    [left + inset, structureTop],
    [right - inset, structureTop],
    [right - inset, top],
    [right, top],
  ];
}

function createWindowsPath(
  {getRandom}: Scene,
  {left, top, width}: Building,
): string {
  const cellSize = width / (WINDOW_COLUMN_COUNT + 1);
  const windowWidth = cellSize * 0.36;
  return range(WINDOW_COLUMN_COUNT * WINDOW_ROW_COUNT)
    .filter(() => getRandom(0, 1) < LIT_WINDOW_PROBABILITY)
    .map(cellIndex => {
      const x = left + ((cellIndex % WINDOW_COLUMN_COUNT) + 0.82) * cellSize;
      const y =
        top + (Math.floor(cellIndex / WINDOW_COLUMN_COUNT) + 0.8) * cellSize;
      return `M${x},${y}h${windowWidth}v${cellSize / 2}h${-windowWidth}Z`;
    })
    .join('');
}
