/** A product's reference price, and its tier before and after the proposal. */
import { strings } from '../../../i18n';
import { formatMoney } from '../../../i18n/format';
import { PriceTier } from '../../catalog/PriceTier';
import { StoneImage } from '../../catalog/StoneImage';
import { AppIcon, AppText, Caption, Card, Column, Row } from '../../ui';

export function TierChangeRow({ change: { product, price, isEstimated, priceTier } }) {
  const priceText = formatMoney(price);
  return (
    <Card role="group" aria-label={product.nameAr}>
      <Row gap="gutter">
        <StoneImage imageKey={product.imageKeys[0]} size={44} />
        <Row isFlexible isWrapping gap="xs" justify="space-between">
          <Column style={{ flexShrink: 1 }}>
            <AppText variant="strong">{product.nameAr}</AppText>
            <Caption>
              {isEstimated ? strings.tierProposal.estimatedPrice(priceText) : priceText}
            </Caption>
          </Column>
          <Row gap="xs">
            <Caption>
              {strings.priceTiers[product.priceTier] ?? strings.tierProposal.noTier}
            </Caption>
            <AppIcon name="chevron-back" size={14} color="muted" />
            <PriceTier priceTier={priceTier} />
          </Row>
        </Row>
      </Row>
    </Card>
  );
}
