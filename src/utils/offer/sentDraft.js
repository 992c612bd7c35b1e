/** Compares a draft with a sent offer, whichever way its numbers were typed. */
import { createOfferDraft, offerSchema } from '@marmar/domain';
import isEqual from 'fast-deep-equal';

import { copyPathValues } from '../valuePaths';

/** The draft that gives `offer`. */
export const createSentDraft = (offer) => ({
  ...createOfferDraft({ requestedLines: [], offer, now: 0 }),
  validUntil: offer.validUntil,
});

/** True when `offer` has the mode of `draft`, and what `draft` holds at `paths`: by default, all. */
export function isDraftInOffer(draft, offer, paths = [[]]) {
  if (!offer) return false;
  const sentDraft = createSentDraft(offer);
  const editedDraft = copyPathValues(draft, sentDraft, [['mode'], ...paths]);
  const { success, data } = offerSchema.safeParse(editedDraft);
  return success && isEqual(data, offerSchema.safeParse(sentDraft).data);
}
