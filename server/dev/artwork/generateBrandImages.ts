import {mkdir} from 'node:fs/promises';
import path from 'node:path';

import type {Sharp} from 'sharp';

import {drawCollage} from './brand/drawCollage.js';
import {drawMark} from './brand/drawMark.js';
import {rasterizeDrawing} from './rasterizeDrawing.js';

const OUTPUT_DIRECTORY = path.join(
  import.meta.dirname,
  '../../../src/assets/images',
);

const squareMark = drawMark({background: 'square', ticketWidthRatio: 0.6});
const roundedMark = drawMark({background: 'rounded', ticketWidthRatio: 0.58});
// Android's safe zone is a centered circle of 66/108 of the image width.
const adaptiveForeground = drawMark({ticketWidthRatio: 0.41});
const adaptiveBackground = drawMark({background: 'square'});
const notificationMark = drawMark({ticketWidthRatio: 0.9});
const collage = await drawCollage();

const imagesByFileName: Record<string, Sharp> = {
  // The App Store rejects an icon with an alpha channel.
  'icon.png': rasterizeDrawing(squareMark, 1024).removeAlpha(),
  'adaptive-icon-foreground.png': rasterizeDrawing(adaptiveForeground, 1024),
  'adaptive-icon-background.png': rasterizeDrawing(adaptiveBackground, 1024),
  'adaptive-icon-monochrome.png': rasterizeDrawing(adaptiveForeground, 1024),
  'splash-icon.png': rasterizeDrawing(roundedMark, 1024),
  'mark.png': rasterizeDrawing(roundedMark, 192),
  'notification-icon.png': rasterizeDrawing(notificationMark, 96),
  'sign-in-collage.jpg': rasterizeDrawing(collage, collage.width).jpeg({
    quality: 88,
    chromaSubsampling: '4:4:4',
    mozjpeg: true,
  }),
};

await mkdir(OUTPUT_DIRECTORY, {recursive: true});
for (const [fileName, image] of Object.entries(imagesByFileName)) {
  await image.toFile(path.join(OUTPUT_DIRECTORY, fileName));
}
