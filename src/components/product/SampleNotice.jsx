/** Adds a sample of `product` to the cart with one press, or says that it is there. */
import { addCartItem, createLine, SAMPLE_LINE_VALUES } from '@marmar/domain';

import { useLineList } from '../../context/LineListContext';
import { useCartList } from '../../context/QuoteCartContext';
import { useToast } from '../../context/ToastContext';
import { strings } from '../../i18n';
import { playSuccessHaptic } from '../../services/haptics';
import { Notice } from '../ui';

export function SampleNotice({ product }) {
  const { updateLines } = useLineList();
  const { showToast, showError } = useToast();
  const isInCart = useCartList(({ lines }) =>
    lines.some((line) => line.purpose === 'sample' && line.productId === product.id),
  );

  function addSample() {
    try {
      updateLines((lines) => addCartItem(lines, createLine(product, SAMPLE_LINE_VALUES)));
      playSuccessHaptic();
      showToast(strings.samples.added(product.nameAr));
    } catch (error) {
      showError(error);
    }
  }

  if (isInCart) return <Notice tone="success" message={strings.samples.inCart} />;
  return (
    <Notice
      icon="layers-outline"
      message={strings.samples.prompt}
      action={{ label: strings.samples.add, onPress: addSample }}
    />
  );
}
