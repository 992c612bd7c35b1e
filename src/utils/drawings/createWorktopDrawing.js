/** The scaled plan of a worktop, for the form, a line's summary and the offer document. */
import { getExposedEnds, listFrontLengthsCm, USUAL_WORKTOP_DEPTH_CM } from '@marmar/domain';

import { createCutoutSymbols } from './cutoutSymbols';
import {
  createCircle,
  createDimension,
  createDrawing,
  createLabel,
  createPolygon,
  createPolyline,
  movePoint,
} from './svgElements';

const MAX_PLAN_SIZE = [200, 124];
const MARGINS = { side: 48, top: 32, bottom: 6, bottomWithDimension: 32 };
const DIMENSION_OFFSET = 12;
const WALL_WIDTH = 3;
const SPLASH_WIDTH = 3;
const UNKNOWN_LENGTH_IN_DEPTHS = 3.5;

export const MAX_WORKTOP_DRAWING_HEIGHT =
  MAX_PLAN_SIZE[1] + MARGINS.top + MARGINS.bottomWithDimension;

const [UP, LEFT, DOWN] = [
  [0, -1],
  [-1, 0],
  [0, 1],
];
// The runs follow the walls from right to left, in the order of the form's fields.
const DIRECTIONS_BY_SHAPE = [[LEFT], [LEFT, DOWN], [UP, LEFT, DOWN]];

const reverseVector = ([x, y]) => [-x, -y];

/** Fits the runs in the drawing. A run's `locate(alongCm, inwardCm)` starts at its wall's start. */
function layOutRuns(runLengthsCm, depthCm) {
  const frontLengthsCm = listFrontLengthsCm({ runLengthsCm, depthCm });
  let wallEndCm = [0, 0];
  const runs = DIRECTIONS_BY_SHAPE[runLengthsCm.length - 1].map((direction, index) => {
    const wallStartCm = wallEndCm;
    const inward = [direction[1], -direction[0]];
    wallEndCm = movePoint(wallStartCm, direction, runLengthsCm[index]);
    return {
      direction,
      outward: reverseVector(inward),
      lengthCm: runLengthsCm[index],
      frontStartCm: index === 0 ? 0 : depthCm,
      frontLengthCm: frontLengthsCm[index],
      locateCm: (alongCm, inwardCm) =>
        movePoint(movePoint(wallStartCm, direction, alongCm), inward, inwardCm),
    };
  });
  const cornersCm = runs.flatMap((run) => [
    run.locateCm(0, 0),
    run.locateCm(run.lengthCm, depthCm),
  ]);
  const [minCm, maxCm] = [Math.min, Math.max].map((selectBound) =>
    [0, 1].map((axis) => selectBound(...cornersCm.map((corner) => corner[axis]))),
  );
  const sizeCm = movePoint(maxCm, minCm, -1);
  const scale = Math.min(MAX_PLAN_SIZE[0] / sizeCm[0], MAX_PLAN_SIZE[1] / sizeCm[1]);
  const origin = movePoint([MARGINS.side, MARGINS.top], minCm, -scale);
  const bottomMargin = runs[0].direction === UP ? MARGINS.bottomWithDimension : MARGINS.bottom;
  return {
    scale,
    width: sizeCm[0] * scale + 2 * MARGINS.side,
    height: sizeCm[1] * scale + MARGINS.top + bottomMargin,
    runs: runs.map((run) => ({
      ...run,
      locate: (alongCm, inwardCm) => movePoint(origin, run.locateCm(alongCm, inwardCm), scale),
    })),
  };
}

/** Returns the points of the line that is `inwardCm` from every wall. */
function traceRuns(runs, inwardCm) {
  return [
    runs[0].locate(0, inwardCm),
    ...runs.map((run) => run.locate(run.lengthCm - (run === runs.at(-1) ? 0 : inwardCm), inwardCm)),
  ];
}

function createSideDimension(points, normal, value, style) {
  const [start, end] = points.map((point) => movePoint(point, normal, DIMENSION_OFFSET));
  return createDimension({ start, end, normal, value }, style);
}

/** The run's number, just before its length. */
function createRunBadge(run, runNumber, style) {
  const isHorizontal = run.direction === LEFT;
  const labelPoint = movePoint(
    run.locate(run.lengthCm / 2, 0),
    run.outward,
    DIMENSION_OFFSET + (isHorizontal ? 11 : 19),
  );
  const center = movePoint(labelPoint, isHorizontal ? [27, 0] : [0, -19]);
  return [
    createCircle(center, 8.5, { fill: style.colors.primary }),
    createLabel(center, runNumber, style, 'onPrimary'),
  ];
}

/**
 * Returns `{ svg, width, height }`. `style` is `{ colors, fonts, formatLabel }`. A null size has
 * not been typed yet. The heavy line is the finished edge.
 */
export function createWorktopDrawing(worktop, style) {
  const { runLengthsCm, splashHeightCm, cutouts } = worktop;
  const depthCm = worktop.depthCm ?? USUAL_WORKTOP_DEPTH_CM;
  const { colors } = style;
  const { runs, scale, width, height } = layOutRuns(
    runLengthsCm.map((lengthCm) => lengthCm ?? depthCm * UNKNOWN_LENGTH_IN_DEPTHS),
    depthCm,
  );
  const [wall, front] = [0, depthCm].map((inwardCm) => traceRuns(runs, inwardCm));
  const isExposed = (end) => [end, 'both'].includes(getExposedEnds(worktop));
  const edge = [isExposed('first') && wall[0], ...front, isExposed('last') && wall.at(-1)];
  const listCutoutTypes = (runIndex) =>
    cutouts.filter((cutout) => cutout.runIndex === runIndex).map(({ type }) => type);

  return createDrawing(width, height, [
    createPolygon([...wall, ...[...front].reverse()], {
      fill: colors.tint,
      stroke: colors.fieldBorder,
    }),
    createPolyline(traceRuns(runs, -WALL_WIDTH / 2 / scale), colors.fieldBorder, WALL_WIDTH),
    splashHeightCm > 0 && createPolyline(traceRuns(runs, SPLASH_WIDTH / scale), colors.primary),
    createPolyline(edge.filter(Boolean), colors.primary, 2.5),
    createSideDimension(
      [wall[0], front[0]],
      reverseVector(runs[0].direction),
      worktop.depthCm,
      style,
    ),
    runs.map((run, runIndex) => [
      createCutoutSymbols(run, listCutoutTypes(runIndex), { depthCm, scale, colors }),
      createSideDimension(
        wall.slice(runIndex, runIndex + 2),
        run.outward,
        runLengthsCm[runIndex],
        style,
      ),
      runs.length > 1 && createRunBadge(run, runIndex + 1, style),
    ]),
  ]);
}
