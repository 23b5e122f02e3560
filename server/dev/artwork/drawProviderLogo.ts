import {createElement, type Drawing} from './svg.js';
import {drawText, measureText} from './text/drawText.js';
import {MONOGRAM_FONT} from './text/typefaces.js';
import {PROVIDER_MONOGRAMS} from './providerMonograms.js';

const LOGO_SIZE = 300;
const MAXIMUM_TEXT_WIDTH = 220;
const MAXIMUM_FONT_SIZE = 160;

/** Returns `undefined` if `providerId` has no monogram. */
export function drawProviderLogo(providerId: number): Drawing | undefined {
  const monogram = PROVIDER_MONOGRAMS.find(({providerIds}) =>
    providerIds.includes(providerId),
  );
  if (!monogram) {
    return undefined;
  }
  const {text, color} = monogram;
  const fontSize = Math.min(
    MAXIMUM_FONT_SIZE,
    MAXIMUM_TEXT_WIDTH / measureText(text, MONOGRAM_FONT),
  );
  const {minY, maxY} = MONOGRAM_FONT.layout(text).bbox;
  const baselineY =
    (LOGO_SIZE + ((minY + maxY) * fontSize) / MONOGRAM_FONT.unitsPerEm) / 2;
  const markup =
    createElement('rect', {width: LOGO_SIZE, height: LOGO_SIZE, fill: color}) +
    createElement('g', {fill: '#FFFFFF'}, [
      drawText(text, MONOGRAM_FONT, fontSize, [LOGO_SIZE / 2, baselineY]),
    ]);
  return {width: LOGO_SIZE, height: LOGO_SIZE, markup};
}
