import {addFilmGrain, MINIMUM_GRAIN_WIDTH} from './addFilmGrain.js';
import type {ArtworkReference} from './artworkPaths.js';
import {drawBackdrop} from './drawBackdrop.js';
import {type ArtworkTitle, drawPoster} from './drawPoster.js';
import {drawProviderLogo} from './drawProviderLogo.js';
import {rasterizeDrawing} from './rasterizeDrawing.js';

/**
 * Encodes a provider logo as PNG and any other image as JPEG. Resolves to
 * `undefined` if `reference` names an unknown title or provider.
 */
export async function renderArtwork(
  reference: ArtworkReference,
  pixelWidth: number,
  titles: ArtworkTitle[],
): Promise<Buffer | undefined> {
  if (reference.kind === 'providerLogo') {
    const logo = drawProviderLogo(reference.providerId);
    return logo && rasterizeDrawing(logo, pixelWidth).png().toBuffer();
  }
  const title = titles.find(({id}) => id === reference.titleId);
  if (!title) {
    return undefined;
  }
  const drawing =
    reference.kind === 'poster'
      ? drawPoster(title)
      : drawBackdrop(title, reference.variantIndex);
  const raster = rasterizeDrawing(drawing, pixelWidth);
  const image =
    pixelWidth >= MINIMUM_GRAIN_WIDTH ? addFilmGrain(raster) : raster;
  return image.jpeg({quality: 88, chromaSubsampling: '4:4:4'}).toBuffer();
}
