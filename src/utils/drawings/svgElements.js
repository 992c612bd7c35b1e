/** The parts of a drawing, as SVG text. A point is `[x, y]`, in pixels from the top left. */
const FONT_SIZE = 13;
const TICK_LENGTH = 4;

const formatCoordinate = (value) => String(Math.round(value * 10) / 10);

/** `attributes` and `content` are numbers and theme values, so nothing is escaped. */
export function createElement(name, attributes, content = '') {
  const attributeText = Object.entries(attributes)
    .map(
      ([key, value]) => ` ${key}="${typeof value === 'number' ? formatCoordinate(value) : value}"`,
    )
    .join('');
  return `<${name}${attributeText}>${content}</${name}>`;
}

export const movePoint = ([x, y], [dx, dy], distance = 1) => [x + dx * distance, y + dy * distance];

const formatPoints = (points) =>
  points.map((point) => point.map(formatCoordinate).join(',')).join(' ');

export const createPolygon = (points, attributes) =>
  createElement('polygon', {
    points: formatPoints(points),
    'stroke-linejoin': 'round',
    ...attributes,
  });

export const createPolyline = (points, stroke, strokeWidth = 1) =>
  createElement('polyline', {
    points: formatPoints(points),
    fill: 'none',
    stroke,
    'stroke-width': strokeWidth,
  });

export const createCircle = ([cx, cy], r, attributes) =>
  createElement('circle', { cx, cy, r, ...attributes });

/** A number centered on a point. A null `value` has not been typed yet. */
export function createLabel(
  [x, y],
  value,
  { colors, fonts, formatLabel = String },
  color = 'text',
) {
  return createElement(
    'text',
    {
      x,
      y: y + FONT_SIZE * 0.35,
      fill: colors[color],
      'font-family': fonts.semibold,
      'font-size': FONT_SIZE,
      'text-anchor': 'middle',
    },
    value === null ? '؟' : formatLabel(value),
  );
}

/** A dimension line with a tick at each end. Its label is on the side of the unit vector `normal`. */
export function createDimension({ start, end, normal, value }, style) {
  const color = style.colors.fieldBorder;
  const ticks = [start, end].map((point) =>
    createPolyline(
      [movePoint(point, normal, -TICK_LENGTH), movePoint(point, normal, TICK_LENGTH)],
      color,
    ),
  );
  const middle = [(start[0] + end[0]) / 2, (start[1] + end[1]) / 2];
  // A label is wider than it is high.
  const labelPoint = movePoint(middle, [normal[0] * 19, normal[1] * 11]);
  return [createPolyline([start, end], color), ...ticks, createLabel(labelPoint, value, style)];
}

/** Returns `{ svg, width, height }`. `elements` may be nested, and may hold false for none. */
export function createDrawing(width, height, elements) {
  const svg = createElement(
    'svg',
    { width, height, viewBox: [0, 0, width, height].map(formatCoordinate).join(' ') },
    elements.flat(Infinity).filter(Boolean).join(''),
  );
  return { svg, width, height };
}
