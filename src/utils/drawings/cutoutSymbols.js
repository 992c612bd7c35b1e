/** The plan symbols of a run's cut-outs. A line has no positions, so they are spaced evenly. */
import { createCircle, createElement } from './svgElements';

// In units of the worktop's depth, from the middle of a symbol.
const HALF_LENGTH = 0.45;
const HALF_DEPTH = 0.24;
const TAP_OFFSET = -0.35;
const BURNER_OFFSETS = [-0.2, 0.2].flatMap((along) =>
  [-0.11, 0.11].map((inward) => [along, inward]),
);
const MAX_SYMBOL_DEPTH_CM = 65;

function createOutline({ locate, colors }, cornerRadius) {
  const [x1, y1] = locate(-HALF_LENGTH, -HALF_DEPTH);
  const [x2, y2] = locate(HALF_LENGTH, HALF_DEPTH);
  return createElement('rect', {
    x: Math.min(x1, x2),
    y: Math.min(y1, y2),
    width: Math.abs(x2 - x1),
    height: Math.abs(y2 - y1),
    rx: cornerRadius,
    fill: colors.card,
    stroke: colors.text,
  });
}

const createHole = ({ locate, size, colors }, offset, radius) =>
  createCircle(locate(...offset), size * radius, { fill: colors.card, stroke: colors.text });

const SYMBOLS = {
  sink: (frame) => [createOutline(frame, frame.size * 0.14), createHole(frame, [0, 0], 0.045)],
  hob: (frame) => [
    createOutline(frame, 1),
    BURNER_OFFSETS.map((offset) => createHole(frame, offset, 0.075)),
  ],
  tap: (frame) => createHole(frame, [0, TAP_OFFSET], 0.06),
};

/** Returns the cut-out types at each position. A tap shares the position of a sink that has none. */
function groupByPosition(types) {
  const groups = types.filter((type) => type !== 'tap').map((type) => [type]);
  for (const tap of types.filter((type) => type === 'tap')) {
    const sinkGroup = groups.find((group) => group.at(-1) === 'sink');
    if (sinkGroup) sinkGroup.push(tap);
    else groups.push([tap]);
  }
  return groups;
}

/** `run` comes from `layOutRuns`. Symbols shrink when its front is too short for them. */
export function createCutoutSymbols(run, types, { depthCm, scale, colors }) {
  const groups = groupByPosition(types);
  const spacingCm = run.frontLengthCm / groups.length;
  const sizeCm = Math.min(depthCm, MAX_SYMBOL_DEPTH_CM, spacingCm);
  return groups.map((group, index) => {
    const middleCm = run.frontStartCm + spacingCm * (index + 0.5);
    const locate = (along, inward) =>
      run.locate(middleCm + along * sizeCm, depthCm * 0.56 + inward * sizeCm);
    return group.map((type) => SYMBOLS[type]({ locate, size: sizeCm * scale, colors }));
  });
}
