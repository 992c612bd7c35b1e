import { strings } from '../../../i18n';
import { formatEditValue } from '../../../i18n/editText';
import { joinDetails } from '../../../i18n/format';
import { isolateLtr } from '../../../i18n/numbers';
import { LABELED_FIELDS } from '../../../i18n/productFields';
import { getPathValue } from '../../../utils/valuePaths';

function formatThicknessRow(row) {
  if (!row) return strings.edits.absentElement;
  return joinDetails([
    isolateLtr(`${row.thicknessMm} mm`),
    row.price && `${row.price} ${strings.common.currency}`,
  ]);
}

/** Returns `{ text, imageKey }` for what the product form's `values` hold at `path`. */
export function describeProductValue(values, path, categoriesById) {
  if (path[0] === 'thicknessRows')
    return { text: formatThicknessRow(getPathValue(values, path.slice(0, 2))) };
  const value = getPathValue(values, path);
  const { kind, valueLabels } = LABELED_FIELDS[path[0]];
  const valueLabel = kind === 'category' ? categoriesById.get(value)?.nameAr : valueLabels?.[value];
  return { text: valueLabel ?? formatEditValue(value), imageKey: kind === 'image' && value };
}
