/** A product's name, stock, description, spec table, guidance and sample. */
import { memo, useDeferredValue } from 'react';

import { useFirstViewHandover } from '../../hooks/useFirstViewHandover';
import { listTableSpecs } from '../../i18n/productDetailText';
import { StockTag } from '../catalog/StockTag';
import { AppText, Column, DetailTable, Row } from '../ui';
import { ProductGuidance } from './ProductGuidance';
import { SampleNotice } from './SampleNotice';

/** Below the fold on a phone, so it mounts after the first frame, which completes the screen. */
function DeferredSections({ product, roomPreviews }) {
  const isMounted = useDeferredValue(true, false);
  useFirstViewHandover(isMounted);
  if (!isMounted) return null;
  return (
    <>
      {roomPreviews}
      <ProductGuidance product={product} />
      <SampleNotice product={product} />
    </>
  );
}

/** `children` precede the spec table, and `roomPreviews` follows it. */
export const ProductSpecs = memo(function ProductSpecs({ product, roomPreviews, children }) {
  return (
    <Column gap="gutter">
      <Row>
        <Column isFlexible>
          <AppText role="heading" variant="title">
            {product.nameAr}
          </AppText>
        </Column>
        <StockTag product={product} />
      </Row>
      {Boolean(product.description) && <AppText color="muted">{product.description}</AppText>}
      {children}
      <DetailTable rows={listTableSpecs(product)} />
      <DeferredSections product={product} roomPreviews={roomPreviews} />
    </Column>
  );
});
