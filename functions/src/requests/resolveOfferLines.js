/** Converts the lines of `offerSchema` to stored ones. Names and amounts never come from the client. */
import {
  calculateLineAmount,
  DomainError,
  findLine,
  getLineErrorCode,
  listRequestedLines,
  omitRequestedNote,
  omitUndefined,
} from '@marmar/domain';

/** Every line of the request is answered, and only a requested one can be unavailable. */
function assertRequestedLinesOffered(lines, requestedLines) {
  const stoneLines = lines.filter((line) => line.kind !== 'service');
  const mismatchedLine =
    requestedLines.find(({ id, baseLineId }) => !baseLineId && !findLine(stoneLines, id)) ??
    stoneLines.find(({ id, kind }) => kind === 'unavailable' && !findLine(requestedLines, id));
  if (mismatchedLine) {
    throw new DomainError(
      'offer-lines-mismatch',
      `line ${mismatchedLine.id} must be in both offer.lines and request.items`,
    );
  }
}

/** A stone offered as requested needs no catalog entry: it may have been archived since. */
function resolveProductName({ line, lineIndex, requestedLine }, productsById) {
  const { productId, thicknessMm } = line;
  if (productId === requestedLine?.productId && thicknessMm === requestedLine.thicknessMm)
    return requestedLine.productName;
  const product = productsById.get(productId);
  const errorCode = getLineErrorCode(line, product);
  if (errorCode) {
    throw new DomainError(
      'substitute-unavailable',
      `offer.lines[${lineIndex}] (product ${productId}): ${errorCode}`,
      { lineIndex },
    );
  }
  return product.nameAr;
}

export function resolveOfferLines(lines, request, productsById) {
  const requestedLines = listRequestedLines(request);
  assertRequestedLinesOffered(lines, requestedLines);
  // In an offer, each alternative is a line of its own.
  return lines.map(({ alternativeProductIds, alternativeProductNames, ...line }, lineIndex) => {
    if (line.kind === 'service') return { ...line, amount: calculateLineAmount(line) };
    const requestedLine = findLine(requestedLines, line.id);
    const stoneLine =
      line.kind === 'unavailable'
        ? { ...requestedLine, baseLineId: undefined, ...line }
        : {
            ...line,
            amount: calculateLineAmount(line),
            productName: resolveProductName({ line, lineIndex, requestedLine }, productsById),
          };
    return omitUndefined(omitRequestedNote(stoneLine, requestedLine));
  });
}
