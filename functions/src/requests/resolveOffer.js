/** Converts the output of `offerSchema` to the stored offer. Names and amounts never come from the client. */
import { isDeepStrictEqual } from 'node:util';

import {
  calculateLineAmount,
  calculateOfferTotals,
  DomainError,
  findLine,
  getCairoDate,
  getLineErrorCode,
  isOfferExpired,
  omitUndefined,
} from '@marmar/domain';
import { Timestamp } from 'firebase-admin/firestore';

import { readOfferCompany } from './offerCompany.js';
import { readOfferStones } from './readOfferStones.js';

function assertRequestedLinesOffered(lines, requestedLines) {
  const offeredIds = lines.filter((line) => line.kind !== 'service').map((line) => line.id);
  const requestedIds = requestedLines.map((line) => line.id);
  if (!isDeepStrictEqual(new Set(offeredIds), new Set(requestedIds))) {
    throw new DomainError(
      'offer-lines-mismatch',
      `offer.lines must have the ids [${requestedIds}], got [${offeredIds}]`,
    );
  }
}

/** A stone offered as requested needs no catalog entry: it may have been archived since. */
async function resolveProductName(transaction, { line, lineIndex, requestedLine }, { firestore }) {
  const { productId, thicknessMm } = line;
  if (productId === requestedLine.productId && thicknessMm === requestedLine.thicknessMm)
    return requestedLine.productName;
  const product = (await transaction.get(firestore.doc(`products/${productId}`))).data();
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

async function resolveLine(transaction, { line, lineIndex, requestedLine }, dependencies) {
  if (line.kind === 'unavailable') return { ...requestedLine, ...line };
  const pricedLine = { ...line, amount: calculateLineAmount(line) };
  if (line.kind === 'service') return pricedLine;
  return omitUndefined({
    ...pricedLine,
    note: requestedLine.note,
    alternativeProductIds: requestedLine.alternativeProductIds,
    alternativeProductNames: requestedLine.alternativeProductNames,
    productName: await resolveProductName(
      transaction,
      { line, lineIndex, requestedLine },
      dependencies,
    ),
  });
}

export async function resolveOffer(transaction, { mode, ...fields }, request, dependencies) {
  const now = dependencies.getNow();
  if (isOfferExpired(fields, now)) {
    throw new DomainError(
      'valid-until-past',
      `offer.validUntil must be ${getCairoDate(now)} or later, got ${fields.validUntil}`,
      { field: 'offer.validUntil' },
    );
  }
  const offer = {
    ...fields,
    version: (request.offerHistory?.length ?? 0) + 1,
    currency: 'EGP',
    sentAt: Timestamp.fromDate(now),
    company: await readOfferCompany(transaction, dependencies),
    stones: await readOfferStones(
      transaction,
      [...request.items, ...(fields.lines ?? [])],
      dependencies,
    ),
  };
  if (mode === 'plain') return offer;

  assertRequestedLinesOffered(fields.lines, request.items);
  const lines = await Promise.all(
    fields.lines.map((line, lineIndex) =>
      resolveLine(
        transaction,
        { line, lineIndex, requestedLine: findLine(request.items, line.id) },
        dependencies,
      ),
    ),
  );
  return { ...offer, lines, ...calculateOfferTotals(fields) };
}
