/** Display text for a line, wherever it appears. */
import { formatMeasure, formatQuantity, formatSize, joinDetails } from './format';
import { strings } from './index';
import { isolateLtr } from './numbers';

export function formatLineSize({ lengthCm, widthCm, thicknessMm }) {
  return joinDetails([
    formatSize(lengthCm, widthCm),
    thicknessMm && formatMeasure(thicknessMm, 'mm'),
  ]);
}

export const formatLineTitle = (line) =>
  joinDetails([strings.purposes[line.purpose], line.productName ?? line.label]);

function formatFinishing({ finish, edgeProfile }) {
  return joinDetails([
    finish && strings.lines.finishDetail(strings.finishes[finish]),
    strings.edgeProfiles[edgeProfile],
  ]);
}

function formatCutout({ type, runIndex }, runCount) {
  const cutoutText = strings.worktop.cutout(strings.worktop.cutoutTypes[type]);
  return runCount > 1 ? strings.worktop.cutoutOnRun(cutoutText, runIndex + 1) : cutoutText;
}

/** Everything that the worktop's drawing shows. */
function formatWorktop({ worktop }) {
  if (!worktop) return '';
  const { runLengthsCm, depthCm, splashHeightCm, exposedEndCount, cutouts } = worktop;
  return joinDetails([
    strings.worktop.shapes[runLengthsCm.length - 1],
    isolateLtr(`${runLengthsCm.join(' + ')} cm`),
    strings.worktop.depthDetail(formatMeasure(depthCm, 'cm')),
    splashHeightCm > 0 && strings.worktop.splashDetail(formatMeasure(splashHeightCm, 'cm')),
    exposedEndCount > 0 && strings.worktop.exposedEnds[exposedEndCount],
    ...cutouts.map((cutout) => formatCutout(cutout, runLengthsCm.length)),
  ]);
}

/** One formatter for each `aspect` of LINE_FIELDS, in the order of display. */
export const ASPECT_FORMATTERS = {
  substitute: formatLineTitle,
  quantity: formatQuantity,
  size: (line) => joinDetails([formatLineSize(line), formatWorktop(line)]),
  finishing: formatFinishing,
};

export const formatLineAspects = (line, aspects) =>
  joinDetails(aspects.map((aspect) => ASPECT_FORMATTERS[aspect](line)));

/** Everything that the title does not say. */
export function formatLineDetails(line, { hasQuantity = true } = {}) {
  const aspects = Object.keys(ASPECT_FORMATTERS).filter(
    (aspect) => aspect !== 'substitute' && (hasQuantity || aspect !== 'quantity'),
  );
  return joinDetails([
    formatLineAspects(line, aspects),
    line.alternativeProductNames && strings.lines.alternativeDetail(line.alternativeProductNames),
  ]);
}
