/** Decides what confirming a reviewed bill would do to the cart. */
import {
  addCartItem,
  canMergeLines,
  createLine,
  exceedsSlab,
  getLineErrorCode,
  lineFormSchema,
} from '@marmar/domain';

import { LARGEST_SLAB } from './lines/readDimensions';

const parsedLines = new WeakMap();

function parseLine(line) {
  if (!parsedLines.has(line)) parsedLines.set(line, lineFormSchema.safeParse(line));
  return parsedLines.get(line);
}

/** Returns why a valid `line` still needs the user's confirmation, or null. */
function getDoubtCode(row, line, product) {
  if (row.isConfirmed) return null;
  if (row.isSizeAmbiguous) return 'size-ambiguous';
  if (row.unusedRanges.length > 0) return 'text-unused';
  const hasSlabSize = product.slabLengthCm && product.slabWidthCm;
  return exceedsSlab(line, hasSlabSize ? product : LARGEST_SLAB) ? 'piece-exceeds-slab' : null;
}

/** The changes to a row whose line the user has edited or accepted. */
export const ROW_CONFIRMATION = { isConfirmed: true, unusedRanges: [] };

/**
 * Returns `{ item }` in the cart's shape, or the `{ errorCode }` that the user must fix first. With
 * `isConfirmable`, the user may instead accept the line as it was read.
 */
export function resolveBillRow(row, product) {
  if (row.productId === null) return { errorCode: row.stoneErrorCode };
  if (!product?.active) return { errorCode: 'product-unavailable' };
  const { data: line, error } = parseLine(row.line);
  const errorCode = error?.issues[0].message ?? getLineErrorCode(line, product);
  if (errorCode) return { errorCode };
  const doubtCode = getDoubtCode(row, line, product);
  return doubtCode
    ? { errorCode: doubtCode, isConfirmable: true }
    : { item: createLine(product, line) };
}

/**
 * Returns the cart after the import and each row's status: included, skipped, invalid, or postponed
 * to the next request, by the user's decision or because the cart has no line left. An included
 * row with `isInCart` adds its quantity to one of `cartLines`.
 */
export function planImport(cartLines, rows, productsById) {
  let items = cartLines;
  const entries = rows.map((row) => {
    if (row.decision === 'skip') return { row, status: 'skipped' };
    const { item, ...failure } = resolveBillRow(row, productsById.get(row.productId));
    if (!item) return { row, status: 'invalid', ...failure };
    if (row.decision === 'postpone') return { row, status: 'postponed' };
    try {
      items = addCartItem(items, item);
      return {
        row,
        status: 'included',
        isInCart: cartLines.some((line) => canMergeLines(line, item)),
      };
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
