/** An image that represents `colorFamily`. Marble is the default because its color is more even. */
export function findColorImageKey(products, colorFamily, preferredType = 'marble') {
  const isCandidate = (product) =>
    product.colorFamily === colorFamily && product.imageKeys.length > 0;
  const match =
    products.find((product) => isCandidate(product) && product.type === preferredType) ??
    products.find(isCandidate);
  return match?.imageKeys[0];
}
