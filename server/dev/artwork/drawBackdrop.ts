import {adjustHue, lighten, mix, tint} from 'polished';

import type {Artwork} from '../sample-catalog/sampleSchemas.js';
import type {ArtworkTitle} from './drawPoster.js';
import {createRandomGenerator} from './random.js';
import {drawScene} from './scene/drawScene.js';
import type {Composition} from './scene/sceneTypes.js';
import type {Drawing} from './svg.js';

const MAIN_COMPOSITION: Composition = {
  width: 1280,
  height: 720,
  lightX: 640,
  lightY: 320,
  lightRadius: 215,
  horizonY: 510,
  foregroundY: 665,
  terrainScale: 1.2,
  hasMotif: true,
};

/** Medium shot, long shot, close-up and a landscape without the motif. */
const VARIANT_FRAMINGS: Partial<Composition>[] = [
  {lightY: 250, lightRadius: 170, horizonY: 400, terrainScale: 1.4},
  {lightY: 350, lightRadius: 125, horizonY: 462, terrainScale: 0.85},
  {
    lightY: 320,
    lightRadius: 330,
    horizonY: 610,
    foregroundY: 730,
    terrainScale: 1.8,
  },
  {lightY: 400, lightRadius: 190, horizonY: 450, hasMotif: false},
];

export function drawBackdrop(
  {id, artwork}: ArtworkTitle,
  variantIndex: number,
): Drawing {
  const seed = `${id}/${variantIndex}`;
  if (variantIndex === 0) {
    return drawScene(artwork, MAIN_COMPOSITION, seed);
  }
  const getRandom = createRandomGenerator(seed);
  const direction = variantIndex % 2 === 0 ? 1 : -1;
  const composition: Composition = {
    ...MAIN_COMPOSITION,
    ...VARIANT_FRAMINGS[variantIndex % VARIANT_FRAMINGS.length],
    lightX: MAIN_COMPOSITION.lightX + direction * getRandom(100, 320),
  };
  const variantArtwork: Artwork = {
    ...artwork,
    light: composition.hasMotif ? artwork.light : 'ringedDisc',
    colors: gradeColors(artwork.colors, variantIndex),
  };
  return drawScene(variantArtwork, composition, seed);
}

/** Cycles through a lighter, a darker and a hue-shifted color grade. */
function gradeColors(
  [skyTop, skyMiddle, light, shadow]: Artwork['colors'],
  variantIndex: number,
): Artwork['colors'] {
  switch (variantIndex % 3) {
    case 0:
      return [
        mix(0.6, skyMiddle, skyTop),
        mix(0.35, light, skyMiddle),
        tint(0.3, light),
        shadow,
      ];
    case 1:
      return [shadow, lighten(0.14, skyTop), tint(0.3, light), shadow];
    default:
      return [adjustHue(-30, skyTop), adjustHue(-18, skyMiddle), light, shadow];
  }
}
