/** The ticked products and the way to their comparison. It is hidden while none is ticked. */
import { useRouter } from 'expo-router';
import { memo } from 'react';

import { MAX_COMPARED_PRODUCTS, useCompareSelection } from '../../hooks/catalog/useProductLists';
import { useIsSingleColumn } from '../../hooks/layout/useIsSingleColumn';
import { strings } from '../../i18n';
import { StoneImage } from '../catalog/StoneImage';
import { ActionBar, AppButton, Caption, Column, RoundButton, Row } from '../ui';

export const CompareBar = memo(function CompareBar() {
  const router = useRouter();
  const { products, archivedProducts, clearProducts } = useCompareSelection();
  const isSingleColumn = useIsSingleColumn();
  if (products.length + archivedProducts.length === 0) return null;
  return (
    <ActionBar>
      <Row gap="xs">
        {!isSingleColumn &&
          products.map(({ id, imageKeys }) => (
            <StoneImage key={id} imageKey={imageKeys[0]} size={32} />
          ))}
        <Column isFlexible>
          <Caption align="center">
            {products.length === 0
              ? strings.shortlist.archivedCount(archivedProducts.length)
              : strings.compare.usage(products.length, MAX_COMPARED_PRODUCTS)}
          </Caption>
        </Column>
        <AppButton
          isCompact
          label={strings.compare.open}
          onPress={() => router.navigate('/compare')}
        />
        <RoundButton
          variant="plain"
          icon="close"
          color="muted"
          label={strings.compare.clear}
          onPress={clearProducts}
        />
      </Row>
    </ActionBar>
  );
});
