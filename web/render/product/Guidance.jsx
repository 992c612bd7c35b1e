import { PRICE_TIERS } from '@marmar/domain/constants';

import { strings } from '../../../src/i18n';
import { LABELED_FIELDS } from '../../../src/i18n/productFields';
import { formatCare } from '../../../src/i18n/productText';
import { Column, Row, Text, UseIcon } from '../primitives';
import { DividedCard, Tag } from '../surfaces';
import { colors, radii, spacing } from '../theme';

export function SpecRow({ label, value, variant = 'strong' }) {
  return (
    <Row gap={spacing.md} alignItems={variant === 'strong' ? 'stretch' : 'center'}>
      <Text color="muted">{label}</Text>
      <Text variant={variant} flex={1} textAlign="end">
        {value}
      </Text>
    </Row>
  );
}

function PriceTier({ priceTier }) {
  return (
    <Tag tone="primary" label={strings.priceTiers[priceTier]} gap={spacing.xs + 2}>
      <Row gap={2}>
        {PRICE_TIERS.map((tier) => (
          <Column
            key={tier}
            width={5}
            height={5}
            borderRadius={radii.round}
            background={colors.primary}
            opacity={tier > priceTier && 0.25}
          />
        ))}
      </Row>
    </Tag>
  );
}

export function Guidance({ product }) {
  const { suitableUses, priceTier } = product;
  return (
    <DividedCard>
      {suitableUses?.length > 0 && (
        <Column gap={spacing.sm} paddingBottom={spacing.xs}>
          <Text color="muted">{LABELED_FIELDS.suitableUses.specLabel}</Text>
          <Row flexWrap="wrap" columnGap={spacing.md}>
            {suitableUses.map((stoneUse) => (
              <Row key={stoneUse} gap={spacing.xs}>
                <UseIcon stoneUse={stoneUse} size={22} />
                <Text variant="label">{strings.stoneUses[stoneUse]}</Text>
              </Row>
            ))}
          </Row>
        </Column>
      )}
      {Boolean(priceTier) && (
        <Row justifyContent="space-between">
          <Text color="muted">{LABELED_FIELDS.priceTier.specLabel}</Text>
          <PriceTier priceTier={priceTier} />
        </Row>
      )}
      <SpecRow label={strings.guidance.care} value={formatCare(product)} variant="caption" />
    </DividedCard>
  );
}
