import { strings } from '../../i18n';
import { formatMeasure } from '../../i18n/format';
import { FormChoiceField } from '../form';

export function ThicknessField({
  control,
  product,
  name = 'thicknessMm',
  label = strings.cart.thickness,
}) {
  const options = [
    ...product.thicknessesMm.map((thicknessMm) => ({
      value: String(thicknessMm),
      label: formatMeasure(thicknessMm, 'mm'),
    })),
    { value: '', label: strings.common.unspecified },
  ];
  return <FormChoiceField {...{ control, name, label, options }} />;
}
