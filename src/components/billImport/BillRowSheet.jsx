/** Edits a bill's row: its line when `product` is given, else its stone. */
import { useCatalog } from '../../context/CatalogContext';
import { strings } from '../../i18n';
import { QuoteLineSheet } from '../cart/QuoteLineSheet';
import { ProductPickerSheet } from '../catalog/ProductPickerSheet';

export function BillRowSheet({ row, product, onUpdate, onClose }) {
  const productsById = useCatalog((catalog) => catalog.productsById);

  function saveChanges(changes) {
    onUpdate(row.id, changes);
    onClose();
  }

  if (product) {
    return (
      <QuoteLineSheet
        product={product}
        initialLine={row.line}
        submitLabel={strings.cart.saveLine}
        onSubmit={(line) => saveChanges({ line, isSizeAmbiguous: false })}
        onClose={onClose}
      />
    );
  }
  return (
    <ProductPickerSheet
      title={strings.billImport.chooseStone}
      suggestedProducts={row.candidateIds
        .map((id) => productsById.get(id))
        .filter((candidate) => candidate?.active)}
      onSelect={({ id }) => saveChanges({ productId: id })}
      onClose={onClose}
    />
  );
}
