import { useCompareToggle } from '../../hooks/catalog/useProductLists';
import { strings } from '../../i18n';
import { Checkbox } from '../form/Checkbox';

export function CompareCheckbox({ product, ...checkboxProps }) {
  const { isCompared, toggleCompared } = useCompareToggle(product.id);
  return (
    <Checkbox
      label={strings.compare.toggle}
      accessibleName={strings.compare.toggleProduct(product.nameAr)}
      isChecked={isCompared}
      onChange={toggleCompared}
      {...checkboxProps}
    />
  );
}
