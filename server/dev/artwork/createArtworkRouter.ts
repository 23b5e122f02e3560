import path from 'node:path';

import {Router} from 'express';
import {LRUCache} from 'lru-cache';

import {type ArtworkReference, parseArtworkPath} from './artworkPaths.js';
import type {ArtworkTitle} from './drawPoster.js';
import {renderArtwork} from './renderArtwork.js';

const TMDB_WIDTHS = [45, 92, 154, 185, 300, 342, 500, 780, 1280];
const ORIGINAL_WIDTHS: Record<ArtworkReference['kind'], number> = {
  poster: 1000,
  backdrop: 1920,
  providerLogo: 300,
};
const CACHE_SIZE_BYTES = 64 * 1024 * 1024;
const CACHE_CONTROL = 'public, max-age=86400';

/** Serves `GET /:size/:fileName` in the URL format of TMDB's image server. */
export function createArtworkRouter(titles: ArtworkTitle[]): Router {
  const cache = new LRUCache<string, Buffer>({
    maxSize: CACHE_SIZE_BYTES,
    sizeCalculation: (image): number => image.length,
  });

  async function renderImage(
    size: string,
    fileName: string,
  ): Promise<Buffer | undefined> {
    const reference = parseArtworkPath(`/${fileName}`);
    if (!reference) {
      return undefined;
    }
    const pixelWidth =
      size === 'original'
        ? ORIGINAL_WIDTHS[reference.kind]
        : TMDB_WIDTHS.find(width => size === `w${width}`);
    return pixelWidth
      ? renderArtwork(reference, pixelWidth, titles)
      : undefined;
  }

  return Router().get('/:size/:fileName', async (request, response) => {
    const {size, fileName} = request.params;
    const image =
      cache.get(request.path) ?? (await renderImage(size, fileName));
    if (!image) {
      response.sendStatus(404);
      return;
    }
    cache.set(request.path, image);
    response
      .type(path.extname(fileName))
      .set({
        'Cache-Control': CACHE_CONTROL,
        // The web build loads the images from another origin.
        'Access-Control-Allow-Origin': '*',
        'Cross-Origin-Resource-Policy': 'cross-origin',
      })
      .send(image);
  });
}
