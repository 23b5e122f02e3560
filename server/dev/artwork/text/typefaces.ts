import {createRequire} from 'node:module';

import {type Font, openSync} from 'fontkit';

import type {Artwork} from '../../sample-catalog/sampleSchemas.js';

export interface Typeface {
  font: Font;
  maximumFontSize: number;
  /** The distance between baselines, as a multiple of the font size. */
  lineHeight: number;
}

export const TYPEFACES: Record<Artwork['typeface'], Typeface> = {
  serif: {
    font: loadFont('playfair-display', 700),
    maximumFontSize: 92,
    lineHeight: 1.06,
  },
  smallCaps: {
    font: loadFont('cinzel', 700),
    maximumFontSize: 84,
    lineHeight: 1.08,
  },
  condensed: {
    font: loadFont('bebas-neue', 400),
    maximumFontSize: 124,
    lineHeight: 0.98,
  },
  wide: {
    font: loadFont('syncopate', 700),
    maximumFontSize: 92,
    lineHeight: 1.1,
  },
};

export const SUBTITLE_TYPEFACE: Typeface = {
  font: loadFont('inter', 600),
  maximumFontSize: 32,
  lineHeight: 1.25,
};

export const MONOGRAM_FONT = loadFont('inter', 800);

function loadFont(family: string, weight: number): Font {
  const fontPath = createRequire(import.meta.url).resolve(
    `@fontsource/${family}/files/${family}-latin-${weight}-normal.woff2`,
  );
  const font = openSync(fontPath);
  if ('fonts' in font) {
    throw new Error(
      `Expected a single font, received a collection: ${fontPath}`,
    );
  }
  return font;
}
