/** A product in a list. It fills its parent; the image gives up the height that a long name needs. */
import { memo } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { useAppTheme } from '../../context/ThemeContext';
import { useOpenProduct } from '../../hooks/catalog/useOpenProduct';
import { useThemedStyles } from '../../hooks/useThemedStyles';
import { joinDetails } from '../../i18n/format';
import { formatAvailability, formatPriceTier, formatProductSummary } from '../../i18n/productText';
import { CompareCheckbox } from '../compare/CompareCheckbox';
import { AppText, Caption, Card, PressableScale } from '../ui';
import { FavoriteButton } from './FavoriteButton';
import { PriceTier } from './PriceTier';
import { StockTag } from './StockTag';
import { StoneImage } from './StoneImage';

export function useProductCardHeight(cardWidth) {
  const { sizes, typography } = useAppTheme();
  const { fontScale } = useWindowDimensions();
  const textHeight = (typography.strong.lineHeight + typography.caption.lineHeight) * fontScale;
  return Math.round(cardWidth + textHeight + sizes.touchTarget);
}

export const ProductCard = memo(function ProductCard({ product }) {
  const styles = useThemedStyles(createStyles);
  const openProduct = useOpenProduct();
  const summary = formatProductSummary(product);
  return (
    <Card role="article" isPadded={false} style={styles.flexible}>
      <PressableScale
        aria-label={product.nameAr}
        accessibilityHint={joinDetails([
          summary,
          formatPriceTier(product),
          formatAvailability(product),
        ])}
        onPress={() => openProduct(product)}
        style={styles.link}
      >
        <View style={styles.flexible}>
          <StoneImage imageKey={product.imageKeys[0]} style={styles.flexible} />
          <View style={styles.tags}>
            {!product.inStock && <StockTag product={product} />}
            <PriceTier priceTier={product.priceTier} />
          </View>
        </View>
        <View style={styles.caption}>
          <AppText variant="strong" numberOfLines={2}>
            {product.nameAr}
          </AppText>
          <Caption numberOfLines={2}>{summary}</Caption>
        </View>
      </PressableScale>
      <CompareCheckbox product={product} isCompact style={styles.checkbox} />
      <FavoriteButton product={product} variant="overlay" style={styles.favorite} />
    </Card>
  );
});

const createStyles = ({ spacing }) =>
  StyleSheet.create({
    flexible: { flex: 1 },
    link: { flex: 1, outlineOffset: -2 },
    caption: { paddingStart: spacing.gutter, paddingEnd: spacing.xs, paddingTop: spacing.sm },
    checkbox: { paddingHorizontal: spacing.gutter, outlineOffset: -2 },
    favorite: { position: 'absolute', top: 2, end: 2 },
    tags: {
      position: 'absolute',
      bottom: spacing.sm,
      start: spacing.sm,
      alignItems: 'flex-start',
      gap: spacing.xs,
    },
  });
