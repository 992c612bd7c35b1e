/** Relates a record's prices to thicknesses. */

/**
 * Adds to `record`:
 * - `prices`, by thickness, with null for a cell that states no price;
 * - `thicknessesMm`, which the record offers;
 * - `hasAllThicknesses`, true when they are the product's whole list and not just this row's.
 */
export function resolvePrices(record) {
  const { table, quotes, storedProduct } = record;
  const { thicknessesMm: statedThicknesses, ...values } = record.values;
  const hasThicknessColumn = table.columns.some(({ role }) => role === 'thicknessesMm');
  const hasRowPrice = table.priceColumns.some(({ price }) => !price.thicknessMm);
  const hasAllThicknesses =
    hasThicknessColumn && !hasRowPrice && statedThicknesses?.length > (table.hasIds ? 0 : 1);
  const rowThicknesses = statedThicknesses ?? storedProduct?.thicknessesMm ?? [];
  const thicknessesMm =
    !hasRowPrice && (hasThicknessColumn || !quotes.some(({ price }) => price))
      ? [...(statedThicknesses ?? [])]
      : [];
  const errors = [...record.errors];
  const prices = {};
  for (const { column, cell, price = null, isOffered, errors: quoteErrors } of quotes) {
    const addError = (code, fieldName) =>
      errors.push({ code, header: column.header, cell, fieldName });
    const quotedThicknesses = column.price.thicknessMm
      ? [column.price.thicknessMm]
      : rowThicknesses;
    const [thicknessMm] = quotedThicknesses;
    // A thickness without a price is offered by a new stone, and is never added to a stored one.
    const isListed = isOffered || (cell === '' && !column.price.thicknessMm);
    if (price || (isListed && !storedProduct)) thicknessesMm.push(...quotedThicknesses);
    if (quoteErrors.length > 0) continue;
    if (quotedThicknesses.length !== 1) {
      if (price && !errors.some(({ fieldName }) => fieldName === 'thicknessesMm'))
        addError('sheet-price-thickness-missing', 'thicknessesMm');
    } else if (price && hasAllThicknesses && !statedThicknesses.includes(thicknessMm)) {
      addError('sheet-price-thickness-unavailable');
    } else if (price && (prices[thicknessMm] ?? price) !== price) {
      addError('sheet-duplicate-column');
    } else {
      prices[thicknessMm] ??= price;
    }
  }
  return { ...record, values, prices, thicknessesMm, hasAllThicknesses, errors };
}
