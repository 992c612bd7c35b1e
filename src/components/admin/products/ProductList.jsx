/** The staff list of products: one column on a phone, two beside the side rail. */
import { useEffect, useRef } from 'react';
import { StyleSheet } from 'react-native';

import { usePriceCache } from '../../../hooks/catalogAdmin/useListPrices';
import { useIsWideLayout } from '../../../hooks/layout/useIsWideLayout';
import { RowList } from '../editing/RowList';
import { ProductRow } from './ProductRow';

/** It returns to the top when `selectionKey` changes, and stays in place when a product does. */
export function ProductList({ products, selectionKey, header, emptyState }) {
  const isWide = useIsWideLayout();
  const priceCache = usePriceCache();
  const listRef = useRef(null);

  useEffect(() => {
    listRef.current.scrollToOffset({ offset: 0, animated: false });
  }, [selectionKey]);

  return (
    <RowList
      key={isWide}
      ref={listRef}
      screenOptions={{ width: 'wide', isTab: !isWide }}
      data={products}
      renderItem={({ item }) => (
        <ProductRow product={item} priceCache={priceCache} style={isWide && styles.cell} />
      )}
      numColumns={isWide ? 2 : 1}
      columnWrapperStyle={isWide && styles.columns}
      ListHeaderComponent={header}
      ListEmptyComponent={emptyState}
    />
  );
}

const styles = StyleSheet.create({
  columns: { justifyContent: 'space-between' },
  cell: { width: '49.6%' },
});
