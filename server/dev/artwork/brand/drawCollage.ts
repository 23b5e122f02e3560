import {POSTER_COMPOSITION} from '../drawPoster.js';
import {rasterizeDrawing} from '../rasterizeDrawing.js';
import {drawScene} from '../scene/drawScene.js';
import type {Composition, SceneArtwork} from '../scene/sceneTypes.js';
import {createElement, type Drawing} from '../svg.js';
import {COLLAGE_ARTWORK} from './collageArtwork.js';

const WIDTH = 1170;
const HEIGHT = 1500;
const COLUMN_COUNT = 4;
const ROW_COUNT = COLLAGE_ARTWORK.length / COLUMN_COUNT;
const POSTER_SIZE = {width: 340, height: 510};
const GAP = 28;
const CORNER_RADIUS = 36;
const COLUMN_OFFSET_Y = 70;
const ROTATION_DEGREES = -9;

/** Without a name, the scene extends into the lower part of the poster. */
const COMPOSITION: Composition = {
  ...POSTER_COMPOSITION,
  lightY: 385,
  lightRadius: 210,
  horizonY: 575,
  foregroundY: 790,
  terrainScale: 1.15,
};

export async function drawCollage(): Promise<Drawing> {
  const posters = await Promise.all(COLLAGE_ARTWORK.map(drawCell));
  const transform = `translate(${WIDTH / 2} ${HEIGHT / 2}) rotate(${ROTATION_DEGREES})`;
  const markup = [
    createElement('clipPath', {id: 'poster'}, [
      createElement('rect', {...POSTER_SIZE, rx: CORNER_RADIUS}),
    ]),
    createElement('rect', {width: WIDTH, height: HEIGHT, fill: '#05040D'}),
    createElement('g', {transform}, posters),
  ].join('');
  return {width: WIDTH, height: HEIGHT, markup};
}

/** Embeds the scene as a bitmap, because all scenes use the same gradient ids. */
async function drawCell(
  artwork: SceneArtwork,
  cellIndex: number,
): Promise<string> {
  const columnIndex = cellIndex % COLUMN_COUNT;
  const rowIndex = Math.floor(cellIndex / COLUMN_COUNT);
  const offsetY = columnIndex % 2 === 0 ? -COLUMN_OFFSET_Y : COLUMN_OFFSET_Y;
  const x =
    (columnIndex - COLUMN_COUNT / 2) * (POSTER_SIZE.width + GAP) + GAP / 2;
  const y = (rowIndex - ROW_COUNT / 2) * (POSTER_SIZE.height + GAP) + offsetY;
  const scene = drawScene(artwork, COMPOSITION, artwork.motif);
  const bitmap = await rasterizeDrawing(scene, POSTER_SIZE.width * 2)
    .png()
    .toBuffer();
  return createElement('image', {
    ...POSTER_SIZE,
    href: `data:image/png;base64,${bitmap.toString('base64')}`,
    transform: `translate(${x} ${y})`,
    'clip-path': 'url(#poster)',
  });
}
