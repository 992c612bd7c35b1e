/** One tile per thickness with its list price, from the result of `useListPrices`. */
import { StyleSheet } from 'react-native';

import { useThemedStyles } from '../../../hooks/useThemedStyles';
import { strings } from '../../../i18n';
import { formatMeasure } from '../../../i18n/format';
import { formatAmount } from '../../../i18n/numbers';
import { AppText, Caption, Column, Row } from '../../ui';

function Price({ price }) {
  return (
    <AppText variant="label" color={price ? 'primary' : 'warning'}>
      {price ? formatAmount(price) : strings.listPrices.unpriced}
    </AppText>
  );
}

export function ProductPrices({ product, pricesPerM2, hasFailed }) {
  const styles = useThemedStyles(createStyles);
  if (hasFailed && !pricesPerM2) return <Caption>{strings.listPrices.loadFailed}</Caption>;
  return (
    <Row gap="xs" isWrapping style={styles.tiles}>
      {product.thicknessesMm.map((thicknessMm) => (
        <Column key={thicknessMm} align="center" style={styles.tile}>
          <AppText variant="micro" color="muted">
            {formatMeasure(thicknessMm, 'mm')}
          </AppText>
          {pricesPerM2 ? <Price price={pricesPerM2[thicknessMm]} /> : <Caption>…</Caption>}
        </Column>
      ))}
    </Row>
  );
}

const createStyles = ({ colors, radii, spacing }) =>
  StyleSheet.create({
    tiles: { paddingTop: spacing.xs },
    tile: {
      minWidth: 48,
      paddingHorizontal: spacing.xs,
      paddingTop: 2,
      borderRadius: radii.xs,
      backgroundColor: colors.tint,
    },
  });
