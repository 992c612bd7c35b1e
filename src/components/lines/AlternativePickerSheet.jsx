/** Offers the stones that come in every one of `thicknessesMm`, those like `product` first. */
import { useSimilarProducts } from '../../hooks/catalog/useSimilarProducts';
import { strings } from '../../i18n';
import { formatMeasure } from '../../i18n/format';
import { ProductPickerSheet } from '../catalog/ProductPickerSheet';

export function AlternativePickerSheet({ product, excludedIds, thicknessesMm, ...sheetProps }) {
  const thicknessTexts = thicknessesMm.map((thicknessMm) => formatMeasure(thicknessMm, 'mm'));
  return (
    <ProductPickerSheet
      title={strings.lines.chooseAlternative}
      subtitle={thicknessesMm.length > 0 && strings.lines.availableIn(thicknessTexts)}
      suggestedProducts={useSimilarProducts(product)}
      isOffered={(candidate) =>
        !excludedIds.includes(candidate.id) &&
        thicknessesMm.every((thicknessMm) => candidate.thicknessesMm.includes(thicknessMm))
      }
      {...sheetProps}
    />
  );
}
