/** The lines of a request taken by phone. */
import { useLineList } from '../../context/LineListContext';
import { useCartList } from '../../context/QuoteCartContext';
import { strings } from '../../i18n';
import { formatLineCount } from '../../i18n/format';
import { AddLineButton } from '../cart/AddLineButton';
import { CartLineGroups } from '../cart/CartLineGroups';
import { CatalogGate } from '../catalog/CatalogGate';
import { MeasureTotals } from '../lines/MeasureTotals';
import { AppButton, AppText, SkeletonList } from '../ui';

export function PhoneRequestLines({ lines }) {
  const cartLines = useCartList((list) => list.lines);
  const { updateLines } = useLineList();

  return (
    <CatalogGate skeleton={<SkeletonList rowCount={1} />}>
      {lines.length === 0 && <AppText color="muted">{strings.phoneRequest.emptyHint}</AppText>}
      <CartLineGroups lines={lines} />
      <AddLineButton label={strings.offerLines.addStone} />
      {lines.length === 0 && cartLines.length > 0 && (
        <AppButton
          variant="text"
          icon="cart-outline"
          label={strings.phoneRequest.copyCart(formatLineCount(cartLines.length))}
          onPress={() => updateLines(() => cartLines)}
        />
      )}
      <MeasureTotals lines={lines} />
    </CatalogGate>
  );
}
