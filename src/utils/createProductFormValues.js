import { convertToTextFields } from './convertToTextFields';

const NEW_PRODUCT = {
  revision: 0,
  aliases: [],
  thicknessesMm: [20],
  imageKeys: [],
  inStock: true,
  active: true,
};

const TEXT_FIELDS = [
  'nameAr',
  'categoryId',
  'description',
  'type',
  'finish',
  'colorFamily',
  'origin',
  'slabLengthCm',
  'slabWidthCm',
  'densityKgM3',
];

/** Returns the input of `productFormSchema` for a stored product, or for a new one. */
export function createProductFormValues(product = NEW_PRODUCT, pricesPerM2 = {}) {
  const { revision, aliases = [], thicknessesMm, imageKeys, inStock, active } = product;
  return {
    ...convertToTextFields(product, TEXT_FIELDS),
    aliases: aliases.join('\n'),
    thicknessRows: thicknessesMm.map((thicknessMm) => ({
      thicknessMm: String(thicknessMm),
      price: String(pricesPerM2[thicknessMm] ?? ''),
    })),
    revision,
    imageKeys,
    inStock,
    active,
  };
}
