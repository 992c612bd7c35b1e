/** Makes list prices comparable across thicknesses. */
import { groupByKey } from '../groupByKey';

const REFERENCE_THICKNESS_MM = 20;

const getDistance = (thicknessMm) => Math.abs(thicknessMm - REFERENCE_THICKNESS_MM);

/** Maps a thickness to the median ratio of its price to the same product's reference price. */
function calculatePriceRatios(priceLists) {
  const samples = priceLists
    .filter((prices) => prices[REFERENCE_THICKNESS_MM])
    .flatMap((prices) =>
      Object.entries(prices).map(([key, price]) => ({
        key,
        ratio: price / prices[REFERENCE_THICKNESS_MM],
      })),
    )
    .sort((first, second) => first.ratio - second.ratio);
  return new Map(
    [...groupByKey(samples, ({ key }) => key)].map(([key, group]) => [
      key,
      group[Math.floor(group.length / 2)].ratio,
    ]),
  );
}

/**
 * Returns `{ product, price, isEstimated }` for each priced product, cheapest first. `price` is that
 * at REFERENCE_THICKNESS_MM, or an estimate from the nearest thickness: by the ratio that other
 * products have, else in proportion to the thickness.
 */
export function listReferencePrices(products, pricesById) {
  const getPrices = ({ id }) => pricesById.get(id) ?? {};
  const ratios = calculatePriceRatios(products.map(getPrices));
  return products
    .flatMap((product) => {
      const prices = getPrices(product);
      const [key] = Object.keys(prices).sort(
        (first, second) => getDistance(first) - getDistance(second),
      );
      if (!key) return [];
      const isEstimated = getDistance(key) > 0;
      const ratio = ratios.get(key) ?? key / REFERENCE_THICKNESS_MM;
      return {
        product,
        price: isEstimated ? Math.max(1, Math.round(prices[key] / ratio)) : prices[key],
        isEstimated,
      };
    })
    .sort((first, second) => first.price - second.price);
}
