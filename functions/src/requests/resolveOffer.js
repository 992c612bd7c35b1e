/** Converts the output of `offerSchema` to the stored offer, and measures it against list prices. */
import {
  DomainError,
  getCairoDate,
  isOfferExpired,
  MAX_OFFER_BYTES,
  measureListDiscount,
  priceSelection,
} from '@marmar/domain';
import { Timestamp } from 'firebase-admin/firestore';

import { createOfferStones } from './createOfferStones.js';
import { readOfferCompany } from './offerCompany.js';
import { readOfferSalesperson } from './readOfferSalesperson.js';
import { readPricing } from './readPricing.js';
import { resolveOfferLines } from './resolveOfferLines.js';

export function assertNotExpired({ validUntil }, now, field) {
  if (!isOfferExpired({ validUntil }, now)) return;
  throw new DomainError(
    'valid-until-past',
    `${field} must be ${getCairoDate(now)} or later, got ${validUntil}`,
    { field },
  );
}

function assertOfferSize(offer) {
  const byteCount = Buffer.byteLength(JSON.stringify(offer));
  if (byteCount <= MAX_OFFER_BYTES) return;
  throw new DomainError(
    'offer-too-large',
    `offer must have at most ${MAX_OFFER_BYTES} bytes, got ${byteCount}`,
  );
}

function resolveItemizedFields(fields, request, { productsById }) {
  const { subtotal, discountAmount, vatAmount, total } = priceSelection(fields);
  const lines = resolveOfferLines(fields.lines, request, productsById);
  return { lines, subtotal, discountAmount, vatAmount, total };
}

/** Returns `{ offer, listDiscount }`. The latter is for staff only. */
export async function resolveOffer(
  transaction,
  { mode, ...fields },
  { request, byStaffId },
  dependencies,
) {
  const now = dependencies.getNow();
  assertNotExpired(fields, now, 'offer.validUntil');
  const allLines = [...request.items, ...(fields.lines ?? [])];
  const pricing = await readPricing(transaction, allLines, dependencies);
  const offer = {
    ...fields,
    ...(mode === 'itemized' && resolveItemizedFields(fields, request, pricing)),
    version: (request.offerHistory?.length ?? 0) + 1,
    currency: 'EGP',
    sentAt: Timestamp.fromDate(now),
    company: await readOfferCompany(transaction, dependencies),
    salesperson: await readOfferSalesperson(transaction, { request, byStaffId }, dependencies),
    stones: createOfferStones(allLines, pricing.productsById),
  };
  assertOfferSize(offer);
  return { offer, listDiscount: measureListDiscount(offer, request, pricing) };
}
