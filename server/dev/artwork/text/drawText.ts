import type {Font} from 'fontkit';

import {createElement, type Point} from '../svg.js';

/** Returns the width of `text` as a multiple of the font size. */
export function measureText(text: string, font: Font): number {
  return font.layout(text).advanceWidth / font.unitsPerEm;
}

export function getCapHeight(font: Font, fontSize: number): number {
  return (
    (font.glyphForCodePoint('H'.charCodeAt(0)).bbox.maxY / font.unitsPerEm) *
    fontSize
  );
}

/** Draws one centered line as paths, so that no system font is required. */
export function drawText(
  text: string,
  font: Font,
  fontSize: number,
  [centerX, baselineY]: Point,
): string {
  const {glyphs, positions, advanceWidth} = font.layout(text);
  let offsetX = -advanceWidth / 2;
  let pathData = '';
  for (const [glyphIndex, glyph] of glyphs.entries()) {
    pathData += glyph.path.translate(offsetX, 0).toSVG();
    offsetX += positions[glyphIndex]?.xAdvance ?? 0;
  }
  const scale = fontSize / font.unitsPerEm;
  return createElement('path', {
    d: pathData,
    transform: `translate(${centerX} ${baselineY}) scale(${scale} ${-scale})`,
  });
}
