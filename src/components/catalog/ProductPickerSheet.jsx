/** A sheet for choosing one active product. `onSelect` is expected to unmount it. */
import { useMemo, useState } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { useSearchIndex } from '../../hooks/catalog/useSearchIndex';
import { useThemedStyles } from '../../hooks/useThemedStyles';
import { strings } from '../../i18n';
import { formatProductSummary } from '../../i18n/productText';
import { selectProducts } from '../../utils/search';
import { Sheet } from '../sheet';
import { AppText, Caption, Card, Column, PressableScale, SearchField } from '../ui';
import { NearMatchNotice } from './NearMatchNotice';
import { NoResults } from './NoResults';
import { StockTag } from './StockTag';
import { StoneImage } from './StoneImage';

const MAX_OPTION_COUNT = 20;

function ProductOptions({ title, products, onSelect }) {
  const styles = useThemedStyles(createStyles);
  if (products.length === 0) return null;
  return (
    <Column gap="sm">
      {Boolean(title) && (
        <AppText variant="label" color="muted">
          {title}
        </AppText>
      )}
      <Card isDivided>
        {products.slice(0, MAX_OPTION_COUNT).map((product) => (
          <PressableScale
            key={product.id}
            aria-label={product.nameAr}
            onPress={() => onSelect(product)}
            style={styles.option}
          >
            <StoneImage imageKey={product.imageKeys[0]} size={48} />
            <Column isFlexible>
              <AppText variant="strong" numberOfLines={2}>
                {product.nameAr}
              </AppText>
              <Caption numberOfLines={1}>{formatProductSummary(product)}</Caption>
            </Column>
            {!product.inStock && <StockTag product={product} />}
          </PressableScale>
        ))}
      </Card>
    </Column>
  );
}

/** `suggestedProducts` are listed first while the query is empty. `isOffered` filters both. */
export function ProductPickerSheet({
  title,
  subtitle,
  suggestedProducts = [],
  isOffered = () => true,
  onSelect,
  onClose,
}) {
  const searchIndex = useSearchIndex();
  const { height } = useWindowDimensions();
  const [query, setQuery] = useState('');
  const selection = useMemo(() => selectProducts(searchIndex, { query }), [query, searchIndex]);
  const suggestions = query === '' ? suggestedProducts.filter(isOffered) : [];
  const suggestedIds = new Set(suggestions.map((product) => product.id));
  const otherMatches = selection.products.filter(
    (product) => !suggestedIds.has(product.id) && isOffered(product),
  );
  return (
    <Sheet title={title} subtitle={subtitle} onClose={onClose}>
      {/* The minimum height keeps the field in place while the results change. */}
      <Column gap="gutter" style={{ minHeight: height }}>
        <SearchField label={strings.catalog.searchLabel} value={query} onChangeText={setQuery} />
        <ProductOptions
          title={strings.catalog.suggestedProducts}
          products={suggestions}
          onSelect={onSelect}
        />
        <Column>
          <NearMatchNotice selection={{ ...selection, products: otherMatches }} />
          <ProductOptions
            title={suggestions.length > 0 && strings.catalog.otherProducts}
            products={otherMatches}
            onSelect={onSelect}
          />
        </Column>
        {otherMatches.length > MAX_OPTION_COUNT && (
          <Caption align="center">{strings.catalog.narrowSearchHint}</Caption>
        )}
        {suggestions.length + otherMatches.length === 0 && (
          <Column>
            <NoResults criteria={{ query }} onChange={() => setQuery('')} />
          </Column>
        )}
      </Column>
    </Sheet>
  );
}

const createStyles = ({ spacing }) =>
  StyleSheet.create({
    option: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.gutter,
      padding: spacing.sm,
      outlineOffset: -2,
    },
  });
