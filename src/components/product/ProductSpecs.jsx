/** A product's name, stock, description, guidance, sample and spec table. */
import { memo, useDeferredValue } from 'react';

import { useFirstViewHandover } from '../../hooks/useFirstViewHandover';
import { listTableSpecs } from '../../i18n/productDetailText';
import { StockTag } from '../catalog/StockTag';
import { AppText, Column, DetailTable, Row } from '../ui';
import { ProductGuidance } from './ProductGuidance';
import { SampleNotice } from './SampleNotice';

/** Below the fold on a phone, so it mounts after the first frame, which completes the screen. */
function SampleAndTable({ product }) {
  const isMounted = useDeferredValue(true, false);
  useFirstViewHandover(isMounted);
  if (!isMounted) return null;
  return (
    <>
      <SampleNotice product={product} />
      <DetailTable rows={listTableSpecs(product)} />
    </>
  );
}

/** `children` follow the description. */
export const ProductSpecs = memo(function ProductSpecs({ product, children }) {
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
      <ProductGuidance product={product} />
      <SampleAndTable product={product} />
    </Column>
  );
});
