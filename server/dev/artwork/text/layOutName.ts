import {fitText, type TextBlock} from './fitText.js';
import {SUBTITLE_TYPEFACE, type Typeface} from './typefaces.js';

export const NAME_WIDTH = 496;
export const SUBTITLE_GAP = 24;
const NAME_HEIGHT = 136;
const NAME_WITH_SUBTITLE_HEIGHT = 158;
const SUBTITLE_HEIGHT = 60;
const SUBTITLE_SEPARATOR = /: | [-–] /;

/** Returns the heading and, if `name` has a colon or a dash, a smaller subtitle. */
export function layOutName(
  name: string,
  typeface: Typeface,
): [TextBlock, ...TextBlock[]] {
  const [headingText = name, ...subtitleParts] = name.split(SUBTITLE_SEPARATOR);
  if (subtitleParts.length === 0) {
    return [fitText(name, typeface, {width: NAME_WIDTH, height: NAME_HEIGHT})];
  }
  const subtitle = fitText(
    subtitleParts.join(' – ').toUpperCase(),
    SUBTITLE_TYPEFACE,
    {width: NAME_WIDTH, height: SUBTITLE_HEIGHT},
  );
  const heading = fitText(headingText, typeface, {
    width: NAME_WIDTH,
    height: NAME_WITH_SUBTITLE_HEIGHT - SUBTITLE_GAP - subtitle.height,
  });
  return [heading, subtitle];
}
