/** Adds a sample of `product` to the cart with one press, or says that it is there. */
import { useLineList } from '../../context/LineListContext';
import { useCartList } from '../../context/QuoteCartContext';
import { useServices } from '../../context/ServicesContext';
import { useToast } from '../../context/ToastContext';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { strings } from '../../i18n';
import { playSuccessHaptic } from '../../services/haptics';
import { Notice } from '../ui';

export function SampleNotice({ product }) {
  const { loadDeferred } = useServices();
  const { updateLines } = useLineList();
  const { showToast, showError } = useToast();
  const isInCart = useCartList(({ lines }) =>
    lines.some((line) => line.purpose === 'sample' && line.productId === product.id),
  );

  const addAction = useAsyncAction(async () => {
    try {
      const { addSampleLine } = await loadDeferred();
      updateLines((lines) => addSampleLine(lines, product));
      playSuccessHaptic();
      showToast(strings.samples.added(product.nameAr));
    } catch (error) {
      showError(error);
    }
  });

  if (isInCart) return <Notice tone="success" message={strings.samples.inCart} />;
  return (
    <Notice
      icon="layers-outline"
      message={strings.samples.prompt}
      action={{
        label: strings.samples.add,
        isLoading: addAction.isPending,
        onPress: addAction.run,
      }}
    />
  );
}
