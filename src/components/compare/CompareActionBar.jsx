/** Add to quote under each column, and for all. `onAdd` receives a stone's id, then its alternatives'. */
import { strings } from '../../i18n';
import { ActionBar, AppButton, Column, Row } from '../ui';

export function CompareActionBar({ products, onAdd }) {
  return (
    <ActionBar>
      <Row>
        {products.map(({ id, nameAr }) => (
          <Column key={id} isFlexible>
            <AppButton
              variant={products.length > 1 ? 'secondary' : 'primary'}
              isCompact
              icon="cart-outline"
              label={strings.compare.add}
              aria-label={strings.compare.addToQuote(nameAr)}
              onPress={() => onAdd([id])}
            />
          </Column>
        ))}
      </Row>
      {products.length > 1 && (
        <AppButton
          label={strings.lines.priceInAll(products.length)}
          onPress={() => onAdd(products.map(({ id }) => id))}
        />
      )}
    </ActionBar>
  );
}
