/** A product's name, stock, description, guidance, sample and spec table. */
import { memo } from 'react';

import { listTableSpecs } from '../../i18n/productDetailText';
import { StockTag } from '../catalog/StockTag';
import { AppText, Column, DetailTable, Row } from '../ui';
import { ProductGuidance } from './ProductGuidance';
import { SampleNotice } from './SampleNotice';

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
      <SampleNotice product={product} />
      <DetailTable rows={listTableSpecs(product)} />
    </Column>
  );
});
