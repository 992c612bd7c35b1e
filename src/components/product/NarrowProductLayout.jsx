/** Product Detail on a phone: an edge-to-edge gallery under a header that fades in on scroll. */
import { useState } from 'react';
import { Animated, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useAppTheme } from '../../context/ThemeContext';
import { useCompareToggle } from '../../hooks/catalog/useProductLists';
import { useGoBack } from '../../hooks/navigation/useGoBack';
import { useThemedStyles } from '../../hooks/useThemedStyles';
import { strings } from '../../i18n';
import { GALLERY_HEIGHT_SHARE } from '../../theme/layoutMetrics';
import { animationDriver } from '../../theme/motion';
import { FloatingFooter } from '../catalog/FloatingFooter';
import { CompareBar } from '../compare/CompareBar';
import { ProductGallery } from '../gallery/ProductGallery';
import { AppText, OfflineBanner, RoundButton, Row } from '../ui';
import { ProductActionBar } from './ProductActionBar';
import { ProductButtons } from './ProductButtons';
import { ProductSpecs } from './ProductSpecs';
import { SimilarProducts } from './SimilarProducts';

export function NarrowProductLayout({ product, roomPreviews, onAddToQuote }) {
  const { radii, spacing } = useAppTheme();
  const styles = useThemedStyles(createStyles);
  const { top } = useSafeAreaInsets();
  const { width, height } = useWindowDimensions();
  const goBack = useGoBack('/catalog');
  const { isCompared } = useCompareToggle(product.id);
  const [scrollY] = useState(() => new Animated.Value(0));
  const [footerHeight, setFooterHeight] = useState(0);
  const galleryHeight = Math.round(height * GALLERY_HEIGHT_SHARE);
  const headerOpacity = scrollY.interpolate({
    inputRange: [galleryHeight * 0.4, galleryHeight * 0.65],
    outputRange: [0, 1],
    extrapolate: 'clamp',
  });

  return (
    <View style={[styles.screen, { paddingTop: top }]}>
      <Row style={[styles.header, { top }]}>
        <Animated.View
          style={[StyleSheet.absoluteFill, styles.headerBackground, { opacity: headerOpacity }]}
        />
        <RoundButton icon="arrow-forward" label={strings.common.back} onPress={goBack} />
        <Animated.View aria-hidden style={[styles.headerTitle, { opacity: headerOpacity }]}>
          <AppText variant="heading" numberOfLines={1}>
            {product.nameAr}
          </AppText>
        </Animated.View>
        <ProductButtons product={product} />
      </Row>
      <Animated.ScrollView
        scrollEventThrottle={16}
        onScroll={Animated.event(
          [{ nativeEvent: { contentOffset: { y: scrollY } } }],
          animationDriver,
        )}
        contentContainerStyle={{ paddingBottom: footerHeight }}
      >
        <ProductGallery
          product={product}
          width={width}
          height={galleryHeight}
          bottomInset={radii.xl + spacing.sm}
        />
        <View style={styles.panel}>
          <OfflineBanner />
          <ProductSpecs product={product} roomPreviews={roomPreviews} />
          <SimilarProducts product={product} />
        </View>
      </Animated.ScrollView>
      <FloatingFooter
        onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height || footerHeight)}
      >
        {isCompared && <CompareBar />}
        <ProductActionBar product={product} onAddToQuote={onAddToQuote} />
      </FloatingFooter>
    </View>
  );
}

const createStyles = ({ colors, radii, spacing }) =>
  StyleSheet.create({
    screen: { flex: 1, backgroundColor: colors.background },
    header: {
      position: 'absolute',
      start: 0,
      end: 0,
      zIndex: 1,
      padding: spacing.md,
      paddingBottom: spacing.sm,
      pointerEvents: 'box-none',
    },
    headerTitle: { flex: 1, pointerEvents: 'none' },
    headerBackground: { backgroundColor: colors.background, pointerEvents: 'none' },
    panel: {
      gap: spacing.md,
      marginTop: -radii.xl,
      padding: spacing.md,
      borderTopStartRadius: radii.xl,
      borderTopEndRadius: radii.xl,
      backgroundColor: colors.background,
    },
  });
