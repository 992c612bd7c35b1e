/** A product's prices before and after `adjustment`, or only its current prices without one. */
import { planPriceAdjustment } from '@marmar/domain';
import { StyleSheet } from 'react-native';

import { useListPrices } from '../../../hooks/catalogAdmin/useListPrices';
import { strings } from '../../../i18n';
import { formatMeasure, formatMoney, joinDetails } from '../../../i18n/format';
import { formatAmount } from '../../../i18n/numbers';
import { StoneImage } from '../../catalog/StoneImage';
import { AppIcon, AppText, Caption, Card, Column, Row, Tag } from '../../ui';
import { ProductPrices } from '../products/ProductPrices';

const STATUS_COLORS = { changed: 'primary', unchanged: 'muted', outOfRange: 'error' };

function PriceChange({ thicknessMm, price, newPrice, color }) {
  const thicknessText = formatMeasure(thicknessMm, 'mm');
  const changeText = strings.priceAdjustment.changeLabel(
    formatAmount(price),
    formatMoney(newPrice),
  );
  return (
    <Row isWrapping accessible role="group" aria-label={joinDetails([thicknessText, changeText])}>
      <Caption style={styles.thickness}>{thicknessText}</Caption>
      <Caption>{formatAmount(price)}</Caption>
      <AppIcon name="chevron-back" size={14} color="muted" />
      <AppText variant="label" color={color} align="end" style={styles.newPrice}>
        {formatMoney(newPrice)}
      </AppText>
    </Row>
  );
}

export function PricePreviewRow({ product, adjustment, priceCache }) {
  const prices = useListPrices(product, priceCache);
  const plan = adjustment && planPriceAdjustment(prices.pricesPerM2, adjustment);
  return (
    <Card role="group" aria-label={product.nameAr}>
      <Row gap="gutter">
        <StoneImage imageKey={product.imageKeys[0]} size={52} />
        <Column isFlexible>
          <Row isWrapping justify="space-between">
            <AppText variant="strong">{product.nameAr}</AppText>
            {plan?.status === 'outOfRange' && (
              <Tag tone="error" label={strings.priceAdjustment.outOfRangeTag} />
            )}
          </Row>
          {plan?.changes.length > 0 ? (
            plan.changes.map((change) => (
              <PriceChange
                key={change.thicknessMm}
                color={STATUS_COLORS[plan.status]}
                {...change}
              />
            ))
          ) : (
            <ProductPrices product={product} {...prices} />
          )}
        </Column>
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({ thickness: { flexGrow: 1 }, newPrice: { minWidth: 64 } });
