/** Converts the output of `offerSchema` to the stored offer. Names and amounts never come from the client. */
import {
  calculateLineAmount,
  calculateOfferTotals,
  DomainError,
  getCairoDate,
  getLineErrorCode,
  isOfferExpired,
} from '@marmar/domain';
import { Timestamp } from 'firebase-admin/firestore';

function assertOneLinePerItem(lines, items) {
  const itemIndexes = lines.filter((line) => line.kind !== 'service').map((line) => line.itemIndex);
  if (
    itemIndexes.length !== items.length ||
    items.some((_, index) => !itemIndexes.includes(index))
  ) {
    throw new DomainError(
      'offer-lines-mismatch',
      `offer.lines must have each itemIndex in [0, ${items.length}) once, got [${itemIndexes}]`,
    );
  }
}

/** A stone offered as requested needs no catalog entry: it may have been archived since. */
async function resolveProductName(transaction, line, item, { firestore }) {
  const { productId, thicknessMm, itemIndex } = line;
  if (productId === item.productId && thicknessMm === item.thicknessMm) return item.productName;
  const product = (await transaction.get(firestore.doc(`products/${productId}`))).data();
  const errorCode = getLineErrorCode(line, product);
  if (errorCode) {
    throw new DomainError(
      'substitute-unavailable',
      `line of itemIndex ${itemIndex} (product ${productId}): ${errorCode}`,
      { itemIndex },
    );
  }
  return product.nameAr;
}

async function resolveLine(transaction, { note, ...line }, items, dependencies) {
  if (line.kind === 'unavailable') return line;
  const pricedLine = { ...line, amount: calculateLineAmount(line) };
  if (line.kind === 'service') return pricedLine;
  const item = items[line.itemIndex];
  return {
    ...pricedLine,
    productName: await resolveProductName(transaction, line, item, dependencies),
  };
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
  };
  if (mode === 'plain') return offer;

  assertOneLinePerItem(fields.lines, request.items);
  const lines = await Promise.all(
    fields.lines.map((line) => resolveLine(transaction, line, request.items, dependencies)),
  );
  return { ...offer, lines, ...calculateOfferTotals(fields) };
}
