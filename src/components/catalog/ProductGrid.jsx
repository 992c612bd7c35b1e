/** The virtualized grid of product cards, with the compare bar floating over it. */
import { useScrollToTop } from 'expo-router';
import { useCallback, useEffect, useRef, useState } from 'react';
import { FlatList, Platform, StyleSheet, useWindowDimensions, View } from 'react-native';

import { useAppTheme } from '../../context/ThemeContext';
import { useGridColumnCount } from '../../hooks/layout/useGridColumnCount';
import { useThemedStyles } from '../../hooks/useThemedStyles';
import { CompareBar } from '../compare/CompareBar';
import { useScreenContentStyle } from '../ui';
import { FloatingFooter } from './FloatingFooter';
import { ProductCard, useProductCardHeight } from './ProductCard';

// Keys are positions, so new results update the mounted cards instead of mounting others.
const getCardKey = (product, index) => String(index);
// react-native-web treats every scroll as a drag, which would blur the search field on a reset.
const KEYBOARD_DISMISS_MODE = Platform.OS === 'web' ? 'none' : 'on-drag';
// In viewport heights. Results that are replaced unscrolled, as during typing, render fewer cards.
const WINDOW_SIZES = { unscrolled: 1.5, scrolled: 4 };

/** The grid returns to its top whenever `resetKey` changes. `footer` floats under the compare bar. */
export function ProductGrid({ products, header, footer, emptyState, resetKey, isTab = false }) {
  const { maxWidths, spacing } = useAppTheme();
  const styles = useThemedStyles(createStyles);
  const contentStyle = useScreenContentStyle({ width: 'wide', isTab });
  const columnCount = useGridColumnCount();
  const gridWidth = Math.min(useWindowDimensions().width, maxWidths.wide) - 2 * spacing.md;
  const rowHeight = useProductCardHeight(gridWidth / columnCount - spacing.gutter) + spacing.gutter;
  const listRef = useRef(null);
  const [scrolledKey, setScrolledKey] = useState(null);
  useScrollToTop(listRef);

  useEffect(() => {
    listRef.current.scrollToOffset({ offset: 0, animated: false });
  }, [resetKey]);

  const renderCard = useCallback(
    ({ item }) => (
      <View style={[styles.cell, { width: `${100 / columnCount}%`, height: rowHeight }]}>
        <ProductCard product={item} />
      </View>
    ),
    [columnCount, rowHeight, styles],
  );

  return (
    <>
      <FlatList
        key={columnCount}
        ref={listRef}
        data={products}
        numColumns={columnCount}
        keyExtractor={getCardKey}
        renderItem={renderCard}
        getItemLayout={(_, index) => ({ length: rowHeight, offset: rowHeight * index, index })}
        initialNumToRender={3}
        maxToRenderPerBatch={3}
        windowSize={scrolledKey === resetKey ? WINDOW_SIZES.scrolled : WINDOW_SIZES.unscrolled}
        onScroll={({ nativeEvent }) => nativeEvent.contentOffset.y > 0 && setScrolledKey(resetKey)}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode={KEYBOARD_DISMISS_MODE}
        ListHeaderComponent={header}
        ListEmptyComponent={emptyState}
        ListFooterComponent={<View style={footer ? styles.twoBarSpace : styles.compareBarSpace} />}
        columnWrapperStyle={styles.row}
        contentContainerStyle={[contentStyle, styles.content]}
      />
      <FloatingFooter isTab={isTab}>
        <CompareBar />
        {footer}
      </FloatingFooter>
    </>
  );
}

const createStyles = ({ sizes, spacing }) =>
  StyleSheet.create({
    content: { gap: 0, paddingTop: 0 },
    row: { marginHorizontal: -spacing.gutter / 2 },
    cell: { paddingHorizontal: spacing.gutter / 2, paddingBottom: spacing.gutter },
    compareBarSpace: { height: sizes.control },
    twoBarSpace: { height: 2 * sizes.control + spacing.xl },
  });
