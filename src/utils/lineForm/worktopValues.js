/** A worktop as its form holds it, with text for every size. */
import {
  getExposedEnds,
  listFrontLengthsCm,
  MAX_DIMENSION_CM,
  MAX_WORKTOP_DEPTH_CM,
  MIN_WORKTOP_SIDE_CM,
  parseDecimal,
  USUAL_WORKTOP_DEPTH_CM,
} from '@marmar/domain';

const DEFAULT_WORKTOP = {
  runLengthsCm: [''],
  depthCm: USUAL_WORKTOP_DEPTH_CM,
  splashHeightCm: 10,
  exposedEndCount: 0,
  cutouts: [],
};

const FIELDS_BY_EXPOSED_ENDS = {
  none: { exposedEndCount: 0 },
  first: { exposedEndCount: 1, isFirstEndExposed: true },
  last: { exposedEndCount: 1 },
  both: { exposedEndCount: 2 },
};

/** `runLengthsCm` keeps a length that the shape no longer uses, and `runCount` says how many count. */
export function createWorktopValues(worktop = DEFAULT_WORKTOP) {
  return {
    runCount: worktop.runLengthsCm.length,
    runLengthsCm: [0, 1, 2].map((runIndex) => String(worktop.runLengthsCm[runIndex] ?? '')),
    depthCm: String(worktop.depthCm),
    splashHeightCm: String(worktop.splashHeightCm),
    exposedEnds: getExposedEnds(worktop),
    cutouts: worktop.cutouts,
  };
}

/** Returns the input of `worktopSchema`. A cut-out of a removed run moves to the last run. */
export function selectWorktopInput({ runCount, runLengthsCm, exposedEnds, cutouts, ...values }) {
  return {
    ...values,
    ...FIELDS_BY_EXPOSED_ENDS[exposedEnds],
    runLengthsCm: runLengthsCm.slice(0, runCount),
    cutouts: cutouts.map(({ type, runIndex }) => ({
      type,
      runIndex: Math.min(runIndex, runCount - 1),
    })),
  };
}

function parseSide(text, maxCm) {
  const sideCm = parseDecimal(text);
  return sideCm >= MIN_WORKTOP_SIDE_CM && sideCm <= maxCm ? sideCm : null;
}

/** Returns a worktop that can be drawn while `values` are incomplete. An unusable size is null. */
export function previewWorktop(values) {
  const input = selectWorktopInput(values);
  const depthCm = parseSide(input.depthCm, MAX_WORKTOP_DEPTH_CM);
  const runLengthsCm = input.runLengthsCm.map((text) => parseSide(text, MAX_DIMENSION_CM));
  const frontLengthsCm = listFrontLengthsCm({
    runLengthsCm,
    depthCm: depthCm ?? USUAL_WORKTOP_DEPTH_CM,
  });
  return {
    ...input,
    depthCm,
    runLengthsCm: runLengthsCm.map((lengthCm, index) =>
      frontLengthsCm[index] > 0 ? lengthCm : null,
    ),
    splashHeightCm: parseDecimal(input.splashHeightCm),
  };
}

/** A tap goes on the run of the last sink, and any other cut-out on the first of the emptiest runs. */
export function suggestCutoutRunIndex(values, type) {
  const { runLengthsCm, cutouts } = selectWorktopInput(values);
  const sink = cutouts.findLast((cutout) => cutout.type === 'sink');
  if (type === 'tap' && sink) return sink.runIndex;
  const cutoutCounts = runLengthsCm.map(
    (lengthCm, runIndex) => cutouts.filter((cutout) => cutout.runIndex === runIndex).length,
  );
  return cutoutCounts.indexOf(Math.min(...cutoutCounts));
}
