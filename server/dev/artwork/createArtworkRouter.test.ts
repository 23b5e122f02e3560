import express from 'express';
import sharp from 'sharp';
import request, {type Response} from 'supertest';
import {describe, expect, it} from 'vitest';

import {
  getBackdropPath,
  getPosterPath,
  getProviderLogoPath,
} from './artworkPaths.js';
import {createArtworkRouter} from './createArtworkRouter.js';
import type {ArtworkTitle} from './drawPoster.js';

const title: ArtworkTitle = {
  id: 'movie:603',
  name: {pt: 'Matrix', en: 'The Matrix', es: 'Matrix'},
  artwork: {
    light: 'beam',
    terrain: 'skyline',
    motif: 'pill',
    colors: ['#04160E', '#14804A', '#A6FFC4', '#06100B'],
    typeface: 'wide',
  },
};
const posterPath = getPosterPath(title.id);

async function requestImage(size: string, path: string): Promise<Response> {
  const app = express().use('/artwork', createArtworkRouter([title]));
  return await request(app).get(`/artwork/${size}${path}`);
}

describe('createArtworkRouter', () => {
  it.each([
    ['w342', posterPath, {format: 'jpeg', width: 342, height: 513}],
    ['original', posterPath, {format: 'jpeg', width: 1000, height: 1500}],
    ['w45', getBackdropPath(title.id, 0), {width: 45, height: 25}],
    ['w300', getBackdropPath(title.id, 101), {width: 300, height: 169}],
    ['w92', getProviderLogoPath(8), {format: 'png', width: 92, height: 92}],
  ])('serves %s%s as %o', async (size, path, expectedMetadata) => {
    const response = await requestImage(size, path);

    const metadata = await sharp(response.body as Buffer).metadata();
    expect(metadata).toMatchObject(expectedMetadata);
  });

  it('lets clients cache an image', async () => {
    const response = await requestImage('w92', posterPath);

    expect(response.get('Cache-Control')).toBe('public, max-age=86400');
  });

  it('renders the same image after a restart', async () => {
    const firstResponse = await requestImage('w342', posterPath);

    const secondResponse = await requestImage('w342', posterPath);

    expect(secondResponse.body).toEqual(firstResponse.body);
  });

  it('renders a different image for another backdrop variant', async () => {
    const backdrop = await requestImage('w92', getBackdropPath(title.id, 0));

    const variant = await requestImage('w92', getBackdropPath(title.id, 1));

    expect(variant.body).not.toEqual(backdrop.body);
  });

  it.each([
    ['title', 'w92', getPosterPath('series:603')],
    ['provider', 'w92', getProviderLogoPath(999999)],
    ['size', 'w9999', posterPath],
    ['file name', 'w92', '/portrait-1.jpg'],
  ])('responds with 404 for an unknown %s', async (_label, size, path) => {
    const response = await requestImage(size, path);

    expect(response.status).toBe(404);
  });
});
