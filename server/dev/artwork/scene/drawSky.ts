import {mix} from 'polished';

import {
  createElement,
  createGradientStops,
  createVerticalGradient,
} from '../svg.js';
import type {Scene} from './sceneTypes.js';

const WIDTH_PER_STAR = 12;

export function drawSky(scene: Scene): string {
  const {width, height, horizonY, palette} = scene;
  return [
    createVerticalGradient(
      'sky',
      [0, horizonY],
      [
        [0, palette.skyTop],
        [0.68, palette.skyMiddle],
        [1, mix(0.5, palette.light, palette.skyMiddle)],
      ],
    ),
    createElement('rect', {width, height, fill: 'url(#sky)'}),
    ...Array.from({length: width / WIDTH_PER_STAR}, () => drawStar(scene)),
    drawGlow(scene),
  ].join('');
}

function drawStar({width, horizonY, getRandom}: Scene): string {
  const altitude = getRandom(0, 1);
  return createElement('circle', {
    cx: getRandom(0, width),
    cy: (1 - altitude) * horizonY * 0.6,
    r: getRandom(0.7, 2),
    fill: '#FFFFFF',
    'fill-opacity': altitude * 0.8,
  });
}

function drawGlow({lightX, lightY, lightRadius, palette}: Scene): string {
  const stops = createGradientStops([
    [0.3, palette.light, 0.6],
    [0.55, palette.light, 0.24],
    [0.8, palette.light, 0.06],
    [1, palette.light, 0],
  ]);
  return (
    createElement('radialGradient', {id: 'glow'}, stops) +
    createElement('circle', {
      cx: lightX,
      cy: lightY,
      r: lightRadius * 2.15,
      fill: 'url(#glow)',
    })
  );
}
