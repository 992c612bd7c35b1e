/** The categories that have products, each with its image and product count. */
import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';

import { useCatalog } from '../../context/CatalogContext';
import { useGridColumnCount } from '../../hooks/layout/useGridColumnCount';
import { useFirstViewHandover } from '../../hooks/useFirstViewHandover';
import { useThemedStyles } from '../../hooks/useThemedStyles';
import { strings } from '../../i18n';
import { formatProductCount } from '../../i18n/format';
import { CATEGORY_ASPECT_RATIO } from '../../theme/layoutMetrics';
import { listHomeCategories } from '../../utils/homeContent';
import { EmptyCatalog } from '../catalog/EmptyCatalog';
import { StoneImage } from '../catalog/StoneImage';
import { AppText, Caption, Card } from '../ui';

export function CategoryCardGrid({ onSelect }) {
  const styles = useThemedStyles(createStyles);
  const columnCount = useGridColumnCount();
  const categories = useCatalog((catalog) => catalog.categories);
  const products = useCatalog((catalog) => catalog.products);
  const cards = useMemo(() => listHomeCategories({ categories, products }), [categories, products]);
  useFirstViewHandover(true);

  if (cards.length === 0) return <EmptyCatalog />;
  return (
    <View style={styles.grid}>
      {cards.map(({ id, nameAr, imageKey, productCount }) => {
        const countText = formatProductCount(productCount);
        return (
          <View key={id} style={[styles.cell, { width: `${100 / columnCount}%` }]}>
            <Card
              isPadded={false}
              aria-label={strings.common.withCount(nameAr, countText)}
              onPress={() => onSelect(id)}
              style={styles.card}
            >
              <StoneImage imageKey={imageKey} style={styles.image} />
              <View style={styles.caption}>
                <AppText variant="strong" numberOfLines={2}>
                  {nameAr}
                </AppText>
                <Caption>{countText}</Caption>
              </View>
            </Card>
          </View>
        );
      })}
    </View>
  );
}

const createStyles = ({ spacing }) =>
  StyleSheet.create({
    grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -spacing.gutter / 2 },
    cell: { padding: spacing.gutter / 2 },
    card: { flexGrow: 1 },
    image: { width: '100%', aspectRatio: CATEGORY_ASPECT_RATIO },
    caption: { paddingHorizontal: spacing.gutter, paddingVertical: spacing.sm },
  });
