/** Product Detail on a tablet or desktop: the gallery beside the specs. */
import { useWindowDimensions } from 'react-native';

import { useAppTheme } from '../../context/ThemeContext';
import { SCENE_ASPECT_RATIO } from '../../theme/layoutMetrics';
import { CompareBar } from '../compare/CompareBar';
import { ProductGallery } from '../gallery/ProductGallery';
import { Column, Row, Screen } from '../ui';
import { ProductActionBar } from './ProductActionBar';
import { ProductButtons } from './ProductButtons';
import { ProductSpecs } from './ProductSpecs';
import { SimilarProducts } from './SimilarProducts';

export function WideProductLayout({ product, roomPreviews, onAddToQuote }) {
  const { maxWidths, radii, spacing } = useAppTheme();
  const gallerySize = Math.min(useWindowDimensions().width, maxWidths.wide) / 2 - spacing.xl;
  // A shorter gallery keeps the previews below it within a laptop's window.
  const galleryHeight = gallerySize / (roomPreviews ? SCENE_ASPECT_RATIO : 1);
  return (
    <Screen width="wide" backHref="/catalog" headerEnd={<ProductButtons product={product} />}>
      <Column gap="lg">
        <Row gap="lg" align="flex-start">
          <Column gap="md" style={{ width: gallerySize }}>
            <ProductGallery
              product={product}
              width={gallerySize}
              height={galleryHeight}
              bottomInset={spacing.md}
              style={{ borderRadius: radii.xl }}
            />
            {roomPreviews}
          </Column>
          <Column gap="md" isFlexible>
            <ProductSpecs product={product}>
              <ProductActionBar product={product} onAddToQuote={onAddToQuote} />
              <CompareBar />
            </ProductSpecs>
          </Column>
        </Row>
        <SimilarProducts product={product} />
      </Column>
    </Screen>
  );
}
