/** A stone's uses, price tier and care. */
import { StyleSheet } from 'react-native';

import { useThemedStyles } from '../../hooks/useThemedStyles';
import { strings } from '../../i18n';
import { LABELED_FIELDS } from '../../i18n/productFields';
import { formatCare } from '../../i18n/productText';
import { PriceTier } from '../catalog/PriceTier';
import { StoneUseIcon } from '../catalog/StoneUseIcon';
import { AppText, Card, Column, Row } from '../ui';

export function ProductGuidance({ product }) {
  const styles = useThemedStyles(createStyles);
  const { suitableUses, priceTier } = product;
  return (
    <Card isDivided>
      {suitableUses?.length > 0 && (
        <Column gap="sm" style={styles.section}>
          <AppText color="muted">{LABELED_FIELDS.suitableUses.specLabel}</AppText>
          <Row role="list" isWrapping style={styles.uses}>
            {suitableUses.map((stoneUse) => (
              <Row key={stoneUse} role="listitem" gap="xs">
                <StoneUseIcon stoneUse={stoneUse} size={22} />
                <AppText variant="label">{strings.stoneUses[stoneUse]}</AppText>
              </Row>
            ))}
          </Row>
        </Column>
      )}
      {Boolean(priceTier) && (
        <Row justify="space-between" style={styles.section}>
          <AppText color="muted">{LABELED_FIELDS.priceTier.specLabel}</AppText>
          <PriceTier priceTier={priceTier} />
        </Row>
      )}
      <Row gap="md" style={styles.section}>
        <AppText color="muted">{strings.guidance.care}</AppText>
        <AppText variant="caption" align="end" style={styles.care}>
          {formatCare(product)}
        </AppText>
      </Row>
    </Card>
  );
}

const createStyles = ({ spacing }) =>
  StyleSheet.create({
    section: { paddingHorizontal: spacing.md, paddingVertical: spacing.sm },
    uses: { columnGap: spacing.md, paddingBottom: spacing.xs },
    care: { flex: 1 },
  });
