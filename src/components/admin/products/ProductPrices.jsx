/** A product's list price for each thickness, from the result of `useListPrices`. */
import { strings } from '../../../i18n';
import { formatMeasure, formatMoney } from '../../../i18n/format';
import { AppText, Caption, Row } from '../../ui';

export function ProductPrices({ product, pricesPerM2, hasFailed }) {
  if (!pricesPerM2) return <Caption>{hasFailed ? strings.listPrices.loadFailed : '…'}</Caption>;
  const pricedThicknesses = product.thicknessesMm.filter((thicknessMm) => pricesPerM2[thicknessMm]);
  if (pricedThicknesses.length === 0) {
    return (
      <AppText variant="caption" color="warning">
        {strings.listPrices.unpriced}
      </AppText>
    );
  }
  return (
    <Row gap="gutter" isWrapping style={{ rowGap: 0 }}>
      {pricedThicknesses.map((thicknessMm) => (
        <Row key={thicknessMm} gap="xs">
          <AppText variant="label" color="primary">
            {formatMoney(pricesPerM2[thicknessMm])}
          </AppText>
          <AppText variant="micro" color="muted">
            {formatMeasure(thicknessMm, 'mm')}
          </AppText>
        </Row>
      ))}
    </Row>
  );
}
