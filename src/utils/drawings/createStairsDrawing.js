/** A diagram of three steps that shows where each size is measured. It is not to scale. */
import { createDimension, createDrawing, createPolygon, movePoint } from './svgElements';

const SIZE = [250, 116];
const STEP_COUNT = 3;
const BOTTOM_CORNER = [112, 88];
const RISER = [0, -19];
const TREAD = [-34, 0];
const STAIR_WIDTH = [90, -27];
const DIMENSION_OFFSET = 8;

/** Returns `{ svg, width, height }`. A null size has not been typed yet. */
export function createStairsDrawing({ widthCm, treadDepthCm, riserHeightCm }, style) {
  const { colors } = style;
  const profile = [BOTTOM_CORNER];
  for (let index = 0; index < STEP_COUNT * 2; index += 1)
    profile.push(movePoint(profile.at(-1), index % 2 === 0 ? RISER : TREAD));

  const faces = profile.slice(1).map((end, index) => {
    const start = profile[index];
    return createPolygon([start, end, movePoint(end, STAIR_WIDTH), movePoint(start, STAIR_WIDTH)], {
      fill: index % 2 === 0 ? colors.primaryGradientEnd : colors.tint,
      stroke: colors.primary,
    });
  });

  function createEdgeDimension(corner, vector, normal, value) {
    const start = movePoint(corner, normal, DIMENSION_OFFSET);
    return createDimension({ start, end: movePoint(start, vector), normal, value }, style);
  }

  return createDrawing(...SIZE, [
    createPolygon([...profile, movePoint(BOTTOM_CORNER, TREAD, STEP_COUNT)], {
      fill: colors.border,
      stroke: colors.fieldBorder,
    }),
    faces,
    createEdgeDimension(BOTTOM_CORNER, TREAD, [0, 1], treadDepthCm),
    createEdgeDimension(BOTTOM_CORNER, STAIR_WIDTH, [0.29, 0.96], widthCm),
    createEdgeDimension(movePoint(BOTTOM_CORNER, STAIR_WIDTH), RISER, [1, 0], riserHeightCm),
  ]);
}
