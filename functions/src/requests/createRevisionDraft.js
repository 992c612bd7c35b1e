import { createOfferDraft, getLatestOffer } from '@marmar/domain';

/** Returns a draft that repeats the latest offer of `request`, or null. */
export async function createRevisionDraft(transaction, request, { firestore, getNow }) {
  const offer = getLatestOffer(request);
  if (!offer) return null;
  const companySettings = (await transaction.get(firestore.doc('settings/company'))).data();
  return createOfferDraft({ requestedLines: request.items, offer, companySettings, now: getNow() });
}
