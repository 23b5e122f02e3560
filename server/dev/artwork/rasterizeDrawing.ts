import sharp, {type Sharp} from 'sharp';

import {createElement, type Drawing} from './svg.js';

export function rasterizeDrawing(
  {width, height, markup}: Drawing,
  pixelWidth: number,
): Sharp {
  const document = createElement(
    'svg',
    {
      xmlns: 'http://www.w3.org/2000/svg',
      width: pixelWidth,
      height: Math.round((pixelWidth * height) / width),
      viewBox: `0 0 ${width} ${height}`,
      preserveAspectRatio: 'xMidYMid slice',
    },
    [markup],
  );
  return sharp(Buffer.from(document));
}
