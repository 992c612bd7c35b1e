/** Display text for a line, wherever it appears. */
import { formatMeasure, formatQuantity, formatSize, joinDetails } from './format';

export function formatLineSize({ lengthCm, widthCm, thicknessMm }) {
  return joinDetails([
    formatSize(lengthCm, widthCm),
    thicknessMm && formatMeasure(thicknessMm, 'mm'),
  ]);
}

export const formatLineTitle = (line) => line.productName ?? line.label;

/** One formatter for each `aspect` of LINE_FIELDS, in the order of display. */
export const ASPECT_FORMATTERS = {
  substitute: (line) => line.productName,
  quantity: formatQuantity,
  size: formatLineSize,
};

export const formatLineAspects = (line, aspects) =>
  joinDetails(aspects.map((aspect) => ASPECT_FORMATTERS[aspect](line)));

/** Everything that the title does not say. */
export function formatLineDetails(line, { hasQuantity = true } = {}) {
  const aspects = Object.keys(ASPECT_FORMATTERS).filter(
    (aspect) => aspect !== 'substitute' && (hasQuantity || aspect !== 'quantity'),
  );
  return formatLineAspects(line, aspects);
}
