export type Point = [x: number, y: number];
export type GradientStop = [offset: number, color: string, opacity?: number];
type Attributes = Record<string, string | number>;

/** SVG markup and the size of its coordinate system. */
export interface Drawing {
  width: number;
  height: number;
  markup: string;
}

/** Attribute values are not escaped: pass only numbers, colors and path data. */
export function createElement(
  tagName: string,
  attributes: Attributes,
  children: string[] = [],
): string {
  const attributeList = Object.entries(attributes)
    .map(([name, value]) => `${name}="${value}"`)
    .join(' ');
  return `<${tagName} ${attributeList}>${children.join('')}</${tagName}>`;
}

export function createPolygon(
  points: Point[],
  attributes: Attributes = {},
): string {
  return createElement('polygon', {points: points.join(' '), ...attributes});
}

export function createGradientStops(stops: GradientStop[]): string[] {
  return stops.map(([offset, color, opacity = 1]) =>
    createElement('stop', {
      offset,
      'stop-color': color,
      'stop-opacity': opacity,
    }),
  );
}

export function createVerticalGradient(
  id: string,
  [y1, y2]: [top: number, bottom: number],
  stops: GradientStop[],
): string {
  return createElement(
    'linearGradient',
    {id, gradientUnits: 'userSpaceOnUse', x1: 0, x2: 0, y1, y2},
    createGradientStops(stops),
  );
}
