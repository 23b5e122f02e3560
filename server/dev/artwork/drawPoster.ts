import {sumBy} from 'es-toolkit';
import {tint} from 'polished';

import type {Artwork, SampleTitle} from '../sample-catalog/sampleSchemas.js';
import {drawScene} from './scene/drawScene.js';
import type {Composition} from './scene/sceneTypes.js';
import {createElement, type Drawing} from './svg.js';
import {drawText, getCapHeight} from './text/drawText.js';
import type {TextBlock} from './text/fitText.js';
import {layOutName, SUBTITLE_GAP} from './text/layOutName.js';
import {TYPEFACES} from './text/typefaces.js';

export type ArtworkTitle = Pick<SampleTitle, 'id' | 'name' | 'artwork'>;

export const POSTER_COMPOSITION: Composition = {
  width: 600,
  height: 900,
  lightX: 300,
  lightY: 322,
  lightRadius: 196,
  horizonY: 494,
  foregroundY: 648,
  terrainScale: 1,
  hasMotif: true,
};

const NAME_CENTER_Y = 778;

export function drawPoster({id, name, artwork}: ArtworkTitle): Drawing {
  const scene = drawScene(artwork, POSTER_COMPOSITION, id);
  return {...scene, markup: scene.markup + drawName(name.pt, artwork)};
}

function drawName(name: string, {typeface, colors}: Artwork): string {
  const [, , lightColor] = colors;
  const blocks = layOutName(name, TYPEFACES[typeface]);
  const height =
    sumBy(blocks, block => block.height + SUBTITLE_GAP) - SUBTITLE_GAP;
  const paths: string[] = [];
  let top = NAME_CENTER_Y - height / 2;
  for (const block of blocks) {
    paths.push(...drawTextBlock(block, top));
    top += block.height + SUBTITLE_GAP;
  }
  return createElement('g', {fill: tint(0.2, lightColor)}, paths);
}

function drawTextBlock(
  {lines, typeface, fontSize}: TextBlock,
  top: number,
): string[] {
  const firstBaselineY = top + getCapHeight(typeface.font, fontSize);
  return lines.map((line, lineIndex) =>
    drawText(line, typeface.font, fontSize, [
      POSTER_COMPOSITION.width / 2,
      firstBaselineY + lineIndex * fontSize * typeface.lineHeight,
    ]),
  );
}
