/** Text that Product Detail shares with its first view. */
import { strings } from './index';
import { listProductSpecs } from './productText';

const GUIDANCE_FIELD_NAMES = ['suitableUses', 'priceTier'];

/** The specs that have a value and are not on the guidance card. */
export const listTableSpecs = (product) =>
  listProductSpecs(product).filter(
    ({ name, value }) => value && !GUIDANCE_FIELD_NAMES.includes(name),
  );

/** Returns `{ icon, title, hint }` for an archived `product`, or for an unknown id without one. */
export function describeMissingProduct(product) {
  return product
    ? {
        icon: 'archive-outline',
        title: strings.product.archivedTitle(product.nameAr),
        hint: strings.product.archivedHint,
      }
    : {
        icon: 'search-outline',
        title: strings.product.notFoundTitle,
        hint: strings.product.notFoundHint,
      };
}
