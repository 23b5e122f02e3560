import type {Sharp} from 'sharp';

import {createRandomGenerator} from './random.js';

/** sharp rejects a tile that is larger than the image in either dimension. */
const TILE_SIZE = 128;
export const MINIMUM_GRAIN_WIDTH = 300;
const GRAIN_ALPHA = Math.round(255 * 0.1);

const grainTile = createGrainTile();

/** `image` must be at least `MINIMUM_GRAIN_WIDTH` pixels wide. */
export function addFilmGrain(image: Sharp): Sharp {
  return image.composite([
    {
      input: grainTile,
      raw: {width: TILE_SIZE, height: TILE_SIZE, channels: 4},
      tile: true,
      blend: 'overlay',
    },
  ]);
}

function createGrainTile(): Buffer {
  const getRandom = createRandomGenerator('grain');
  const pixels = Array.from({length: TILE_SIZE * TILE_SIZE}, () => {
    const luminance = Math.floor(getRandom(0, 256));
    return [luminance, luminance, luminance, GRAIN_ALPHA];
  });
  return Buffer.from(pixels.flat());
}
