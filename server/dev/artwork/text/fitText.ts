import {minBy, range} from 'es-toolkit';

import {getCapHeight, measureText} from './drawText.js';
import type {Typeface} from './typefaces.js';

export interface TextBlock {
  lines: string[];
  typeface: Typeface;
  fontSize: number;
  /** From the cap height of the first line to the baseline of the last. */
  height: number;
}

interface Bounds {
  width: number;
  height: number;
}

const MAXIMUM_LINE_COUNT = 3;
/** An additional line must increase the font size by at least this factor. */
const MINIMUM_WRAP_GAIN = 1.15;

/** Chooses the line breaks and the font size that fit `text` in `bounds`. */
export function fitText(
  text: string,
  typeface: Typeface,
  bounds: Bounds,
): TextBlock {
  const words = text.split(' ');
  return range(1, Math.min(words.length, MAXIMUM_LINE_COUNT) + 1)
    .map(lineCount =>
      fitLines(balanceLines(words, lineCount), typeface, bounds),
    )
    .reduce((best, candidate) =>
      candidate.fontSize >= best.fontSize * MINIMUM_WRAP_GAIN
        ? candidate
        : best,
    );
}

/** Splits `words` into `lineCount` lines, minimizing the longest line. */
function balanceLines(words: string[], lineCount: number): string[] {
  if (lineCount === 1) {
    return [words.join(' ')];
  }
  const candidates = range(1, words.length - lineCount + 2).map(breakIndex => [
    words.slice(0, breakIndex).join(' '),
    ...balanceLines(words.slice(breakIndex), lineCount - 1),
  ]);
  return (
    minBy(candidates, lines => Math.max(...lines.map(line => line.length))) ??
    words
  );
}

function fitLines(
  lines: string[],
  typeface: Typeface,
  bounds: Bounds,
): TextBlock {
  const {font, lineHeight, maximumFontSize} = typeface;
  const widthInEms = Math.max(...lines.map(line => measureText(line, font)));
  const heightInEms = getCapHeight(font, 1) + (lines.length - 1) * lineHeight;
  const fontSize = Math.min(
    maximumFontSize,
    bounds.width / widthInEms,
    bounds.height / heightInEms,
  );
  return {lines, typeface, fontSize, height: heightInEms * fontSize};
}
