/** Display text for a line, wherever it appears. */
import {
  exceedsSlab,
  getExposedEnds,
  listJointedRunIndexes,
  measureLine,
  measureWorktop,
} from '@marmar/domain';

import {
  formatCount,
  formatMeasure,
  formatMoney,
  formatQuantity,
  formatSize,
  joinDetails,
} from './format';
import { strings } from './index';
import { isolateLtr, preventWrapping } from './numbers';

export function formatLineSize({ lengthCm, widthCm, thicknessMm }) {
  return joinDetails([
    formatSize(lengthCm, widthCm),
    thicknessMm && formatMeasure(thicknessMm, 'mm'),
  ]);
}

export const formatLineTitle = (line) =>
  joinDetails([strings.purposes[line.purpose], line.productName ?? line.label]);

export const formatUnitPrice = ({ unitPrice, unit }) =>
  strings.offer.pricePerUnit(formatMoney(unitPrice), isolateLtr(strings.units[unit]));

function formatFinishing({ finish, edgeProfile }) {
  return joinDetails([
    finish && strings.lines.finishDetail(strings.finishes[finish]),
    strings.edgeProfiles[edgeProfile],
  ]);
}

export function formatCutout({ type, runIndex }, runCount) {
  const cutoutText = strings.worktop.cutout(strings.worktop.cutoutTypes[type]);
  return runCount > 1 ? strings.worktop.cutoutOnRun(cutoutText, runIndex + 1) : cutoutText;
}

/** Everything that the worktop's drawing shows. */
export function formatWorktop(worktop) {
  const { runLengthsCm, depthCm, splashHeightCm, cutouts } = worktop;
  return joinDetails([
    strings.worktop.shapes[runLengthsCm.length - 1],
    preventWrapping(isolateLtr(`${runLengthsCm.join(' + ')} cm`)),
    preventWrapping(strings.worktop.depthDetail(formatMeasure(depthCm, 'cm'))),
    splashHeightCm > 0 &&
      preventWrapping(strings.worktop.splashDetail(formatMeasure(splashHeightCm, 'cm'))),
    strings.worktop.exposedEnds[getExposedEnds(worktop)],
    ...cutouts.map((cutout) => formatCutout(cutout, runLengthsCm.length)),
    strings.worktop.edgeLength(formatMeasure(measureWorktop(worktop).edgeLengthM, 'm')),
  ]);
}

/** One formatter for each `aspect` of LINE_FIELDS, in the order of display. */
export const ASPECT_FORMATTERS = {
  substitute: formatLineTitle,
  quantity: formatQuantity,
  size: (line) => joinDetails([formatLineSize(line), line.worktop && formatWorktop(line.worktop)]),
  finishing: formatFinishing,
};

export const formatLineAspects = (line, aspects) =>
  joinDetails(aspects.map((aspect) => ASPECT_FORMATTERS[aspect](line)));

export const formatAlternatives = ({ alternativeProductNames: names }) =>
  names && strings.lines.alternativeDetail(names);

/** Everything that the title does not say. */
export function formatLineDetails(
  line,
  { hasQuantity = true, hasAlternatives = true, hasWorktopText = true } = {},
) {
  const aspects = Object.keys(ASPECT_FORMATTERS).filter(
    (aspect) => aspect !== 'substitute' && (hasQuantity || aspect !== 'quantity'),
  );
  return joinDetails([
    formatLineAspects(hasWorktopText ? line : { ...line, worktop: undefined }, aspects),
    hasAlternatives && formatAlternatives(line),
  ]);
}

/** The pieces, area and weight of `line`, or an empty string when its data gives none. */
export function formatLineMeasures(line, product) {
  const { areaM2, pieceCount, weightKg } = measureLine(line, product);
  const measuresText = joinDetails([
    pieceCount && formatCount(pieceCount, strings.counts.piece),
    areaM2 && line.unit !== 'm2' && formatMeasure(areaM2, strings.units.m2),
    weightKg >= 1 && formatMeasure(Math.round(weightKg), 'kg'),
  ]);
  return measuresText && strings.common.approximately(measuresText);
}

/** Says what of `line` is larger than the slab of `product`, or returns an empty string. */
export function formatSlabWarning(line, product) {
  const slabText = strings.lines.slab(
    product.nameAr,
    formatSize(product.slabLengthCm, product.slabWidthCm),
  );
  if (!line.worktop) return exceedsSlab(line, product) ? strings.lines.exceedsSlab(slabText) : '';
  const runNumbers = listJointedRunIndexes(line.worktop, product).map((runIndex) => runIndex + 1);
  if (runNumbers.length === 0) return '';
  return line.worktop.runLengthsCm.length > 1
    ? strings.worktop.runsNeedJoint(runNumbers, slabText)
    : strings.worktop.needsJoint(slabText);
}
