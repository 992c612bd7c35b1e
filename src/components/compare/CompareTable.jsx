/** Products side by side. Each label sits above its values, so three columns fit on a phone. */
import { useState } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';

import { useAppTheme } from '../../context/ThemeContext';
import { useOpenProduct } from '../../hooks/catalog/useOpenProduct';
import { useThemedStyles } from '../../hooks/useThemedStyles';
import { strings } from '../../i18n';
import { createComparisonRows } from '../../utils/createComparisonRows';
import { SceneImage } from '../previews/SceneImage';
import { SceneSelector } from '../previews/SceneSelector';
import {
  AppText,
  Caption,
  Card,
  PressableScale,
  RoundButton,
  Row,
  useScreenContentStyle,
} from '../ui';
import { PinnedNames } from './PinnedNames';

const MAX_IMAGE_HEIGHT = 230;

function ProductHeader({ product, scene, imageHeight, onRemove }) {
  const styles = useThemedStyles(createStyles);
  const openProduct = useOpenProduct();
  return (
    <View role="columnheader" style={styles.cell}>
      <PressableScale aria-label={product.nameAr} onPress={() => openProduct(product)}>
        <SceneImage
          product={product}
          scene={scene}
          style={[styles.image, { height: imageHeight }]}
        />
        <AppText variant="strong" align="center">
          {product.nameAr}
        </AppText>
      </PressableScale>
      <RoundButton
        variant="overlay"
        icon="close"
        label={strings.compare.remove(product.nameAr)}
        onPress={() => onRemove(product.id)}
        style={styles.removeButton}
      />
    </View>
  );
}

/** Scrolls `children`, then the table. The names are pinned once the images have scrolled away. */
export function CompareTable({ products, onRemove, children }) {
  const styles = useThemedStyles(createStyles);
  const { spacing } = useAppTheme();
  const contentStyle = useScreenContentStyle({ hasFooter: true });
  const imageHeight = Math.min(useWindowDimensions().width * 0.4, MAX_IMAGE_HEIGHT);
  const [scene, setScene] = useState(null);
  const [introHeight, setIntroHeight] = useState(0);
  const [areNamesPinned, setAreNamesPinned] = useState(false);
  const pinOffset = introHeight + imageHeight - spacing.sm;
  return (
    <>
      <ScrollView
        contentContainerStyle={contentStyle}
        scrollEventThrottle={16}
        onScroll={({ nativeEvent }) => setAreNamesPinned(nativeEvent.contentOffset.y > pinOffset)}
      >
        <View onLayout={({ nativeEvent }) => setIntroHeight(nativeEvent.layout.height)}>
          {children}
          <SceneSelector products={products} scene={scene} onChange={setScene} />
        </View>
        <Card isDivided role="table" aria-label={strings.compare.title}>
          <View role="row" style={styles.row}>
            {products.map((product) => (
              <ProductHeader key={product.id} {...{ product, scene, imageHeight, onRemove }} />
            ))}
          </View>
          {createComparisonRows(products).map(({ label, values, isDifferent }) => (
            <View key={label} role="row" style={[styles.row, isDifferent && styles.differentRow]}>
              <Row role="rowheader" justify="space-between" style={styles.label}>
                <Caption>{label}</Caption>
                {isDifferent && (
                  <AppText variant="micro" color="primary">
                    {strings.compare.differs}
                  </AppText>
                )}
              </Row>
              {values.map((value, index) => (
                <View key={products[index].id} role="cell" style={styles.cell}>
                  <AppText variant={isDifferent ? 'label' : 'caption'} align="center">
                    {value || '—'}
                  </AppText>
                </View>
              ))}
            </View>
          ))}
        </Card>
      </ScrollView>
      {areNamesPinned && <PinnedNames products={products} />}
    </>
  );
}

const createStyles = ({ colors, radii, spacing }) =>
  StyleSheet.create({
    row: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm, padding: spacing.sm },
    differentRow: { backgroundColor: colors.tint, borderBottomWidth: 1, borderColor: colors.card },
    label: { width: '100%', paddingHorizontal: spacing.xs },
    // Without a minimum width, a cell would fit beside the full-width label.
    cell: { flex: 1, minWidth: spacing.xxl },
    image: { marginBottom: spacing.xs, borderRadius: radii.sm },
    removeButton: { position: 'absolute', top: 0, end: 0 },
  });
