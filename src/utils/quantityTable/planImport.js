/** Decides what confirming a reviewed bill would do to the cart. */
import { addCartItem, createLine, getLineErrorCode, lineFormSchema } from '@marmar/domain';

const parsedLines = new WeakMap();

function parseLine(line) {
  if (!parsedLines.has(line)) parsedLines.set(line, lineFormSchema.safeParse(line));
  return parsedLines.get(line);
}

/** Returns `{ item }` in the cart's shape, or the `{ errorCode }` that the user must fix first. */
export function resolveBillRow(row, product) {
  if (row.productId === null) return { errorCode: row.stoneErrorCode };
  if (!product?.active) return { errorCode: 'product-unavailable' };
  const { data: line, error } = parseLine(row.line);
  const errorCode =
    error?.issues[0].message ??
    (row.isSizeAmbiguous ? 'size-ambiguous' : getLineErrorCode(line, product));
  return errorCode ? { errorCode } : { item: createLine(product, line) };
}

/**
 * Returns the cart after the import and each row's status: included, skipped, invalid, or postponed
 * to the next request, by the user's decision or because the cart has no line left.
 */
export function planImport(cartLines, rows, productsById) {
  let items = cartLines;
  const entries = rows.map((row) => {
    if (row.decision === 'skip') return { row, status: 'skipped' };
    const { item, errorCode } = resolveBillRow(row, productsById.get(row.productId));
    if (errorCode) return { row, status: 'invalid', errorCode };
    if (row.decision === 'postpone') return { row, status: 'postponed' };
    try {
      items = addCartItem(items, item);
      return { row, status: 'included' };
    } catch (error) {
      return error.code === 'cart-full'
        ? { row, status: 'postponed' }
        : { row, status: 'invalid', errorCode: error.code };
    }
  });
  return { items, entries };
}

export function selectRows({ entries }, ...statuses) {
  return entries.filter((entry) => statuses.includes(entry.status)).map((entry) => entry.row);
}
