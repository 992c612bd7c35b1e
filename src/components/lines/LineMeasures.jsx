/** The pieces, area and weight that follow from a cart or request line, where its data allows. */
import { measureLine } from '@marmar/domain';

import { useProduct } from '../../context/CatalogContext';
import { strings } from '../../i18n';
import { formatCount, formatMeasure, joinDetails } from '../../i18n/format';
import { Caption } from '../ui';

export function LineMeasures({ line }) {
  const { areaM2, pieceCount, weightKg } = measureLine(line, useProduct(line.productId));
  const measuresText = joinDetails([
    pieceCount && formatCount(pieceCount, strings.counts.piece),
    areaM2 && line.unit !== 'm2' && formatMeasure(areaM2, strings.units.m2),
    weightKg >= 1 && formatMeasure(Math.round(weightKg), 'kg'),
  ]);
  if (!measuresText) return null;
  return <Caption>{strings.cart.approximately(measuresText)}</Caption>;
}
