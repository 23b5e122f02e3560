import {range} from 'es-toolkit';

import {
  createElement,
  createGradientStops,
  createPolygon,
  type Drawing,
  type Point,
} from '../svg.js';

interface MarkOptions {
  background?: 'square' | 'rounded';
  /** The width of the ticket as a fraction of the image width. */
  ticketWidthRatio?: number;
}

const SIZE = 1024;
const CORNER_RADIUS = 280;
const TICKET_WIDTH = 200;
/** Centered on the origin, with a notch in each side. */
const TICKET_PATH = [
  'M-62,-76H62C88,-76 100,-64 100,-38V-29Q100,-22 93,-19.5',
  'A20.5,20.5 0 0 0 93,19.5Q100,22 100,29V38C100,64 88,76 62,76',
  'H-62C-88,76 -100,64 -100,38V29Q-100,22 -93,19.5',
  'A20.5,20.5 0 0 0 -93,-19.5Q-100,-22 -100,-29V-38C-100,-64 -88,-76 -62,-76Z',
].join('');

/** Draws the layers of the app's mark; an omitted option omits its layer. */
export function drawMark({background, ticketWidthRatio}: MarkOptions): Drawing {
  const markup = [
    background
      ? drawBackground(background === 'rounded' ? CORNER_RADIUS : 0)
      : '',
    ticketWidthRatio ? drawTicket(ticketWidthRatio * SIZE) : '',
  ].join('');
  return {width: SIZE, height: SIZE, markup};
}

function drawBackground(cornerRadius: number): string {
  const stops = createGradientStops([
    [0, '#9333EA'],
    [1, '#DB2F68'],
  ]);
  return (
    createElement('linearGradient', {id: 'brand', x2: 1, y2: 1}, stops) +
    createElement('rect', {
      width: SIZE,
      height: SIZE,
      rx: cornerRadius,
      fill: 'url(#brand)',
    })
  );
}

function drawTicket(width: number): string {
  const ticketAttributes = {d: TICKET_PATH, fill: '#FFFFFF'};
  const transform = `translate(${SIZE / 2} ${SIZE / 2}) scale(${width / TICKET_WIDTH})`;
  return createElement('g', {transform}, [
    createElement('mask', {id: 'starMask'}, [
      createElement('path', {
        ...ticketAttributes,
        stroke: '#FFFFFF',
        'stroke-width': 8,
      }),
      drawStar(),
    ]),
    createElement('path', {...ticketAttributes, mask: 'url(#starMask)'}),
  ]);
}

function drawStar(): string {
  const vertices = range(10).map((vertexIndex): Point => {
    const radius = vertexIndex % 2 === 0 ? 37 : 18;
    const angle = (vertexIndex * Math.PI) / 5;
    return [Math.sin(angle) * radius, 2 - Math.cos(angle) * radius];
  });
  return createPolygon(vertices, {
    fill: '#000000',
    stroke: '#000000',
    'stroke-width': 9,
    'stroke-linejoin': 'round',
  });
}
