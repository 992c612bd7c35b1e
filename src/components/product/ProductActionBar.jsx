import { memo } from 'react';

import { useAppTheme } from '../../context/ThemeContext';
import { strings } from '../../i18n';
import { CompareCheckbox } from '../compare/CompareCheckbox';
import { ActionBar, AppButton, Column, Row } from '../ui';

export const ProductActionBar = memo(function ProductActionBar({ product, onAddToQuote }) {
  const { spacing } = useAppTheme();
  return (
    <ActionBar>
      <Row>
        <Column isFlexible>
          <AppButton icon="add" label={strings.cart.addToQuote} onPress={onAddToQuote} />
        </Column>
        <CompareCheckbox product={product} style={{ paddingHorizontal: spacing.sm }} />
      </Row>
    </ActionBar>
  );
});
