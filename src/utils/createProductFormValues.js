import { PRODUCT_FIELDS } from '@marmar/domain/catalog/productFields';

const NEW_PRODUCT = { revision: 0, thicknessesMm: [20] };

function getFormValue({ name, kind, list, defaultValue }, product) {
  const value = product[name] ?? defaultValue ?? (list ? [] : '');
  if (list) return kind === 'label' ? value.join('\n') : value;
  return kind === 'boolean' ? Boolean(value) : String(value);
}

/** Returns the input of `productFormSchema` for a stored product, or for a new one. */
export function createProductFormValues(product = NEW_PRODUCT, pricesPerM2 = {}) {
  const { thicknessesMm, ...values } = Object.fromEntries(
    PRODUCT_FIELDS.map((field) => [field.name, getFormValue(field, product)]),
  );
  return {
    ...values,
    thicknessRows: thicknessesMm.map((thicknessMm) => ({
      id: String(thicknessMm),
      thicknessMm: String(thicknessMm),
      price: String(pricesPerM2[thicknessMm] ?? ''),
    })),
    revision: product.revision,
  };
}
