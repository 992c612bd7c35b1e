/** Edits a bill's row: its line when `product` is given, else its stone. */
import { useActiveProducts } from '../../context/CatalogContext';
import { strings } from '../../i18n';
import { ROW_CONFIRMATION } from '../../utils/quantityTable';
import { ProductPickerSheet } from '../catalog/ProductPickerSheet';
import { LineSheet } from '../lines/LineSheet';

export function BillRowSheet({ row, product, onUpdate, onClose }) {
  const candidates = useActiveProducts(row.candidateIds);

  function saveChanges(changes) {
    onUpdate(row.id, changes);
    onClose();
  }

  if (product) {
    return (
      <LineSheet
        product={product}
        initialLine={row.line}
        submitLabel={strings.cart.saveLine}
        onSubmit={(line) => saveChanges({ line, ...ROW_CONFIRMATION })}
        onClose={onClose}
      />
    );
  }
  return (
    <ProductPickerSheet
      title={strings.billImport.chooseStone}
      suggestedProducts={candidates}
      onSelect={({ id }) => saveChanges({ productId: id })}
      onClose={onClose}
    />
  );
}
