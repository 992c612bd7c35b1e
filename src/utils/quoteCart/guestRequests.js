/**
 * `guestRequests` lists what a guest sent from this device, newest first, as `{ id, number, lines,
 * sentAt?, claimToken? }`. It holds no free text, which could contain contact details.
 */
import { MAX_CLAIM_COUNT, selectRequestFields } from '@marmar/domain';

export function addGuestRequest(guestRequests, { id, lines, sentAt, claimToken }, number) {
  const sentLines = lines.map((line) => selectRequestFields({ ...line, note: undefined }));
  const guestRequest = { id, number, lines: sentLines, sentAt, claimToken };
  return [guestRequest, ...guestRequests].slice(0, MAX_CLAIM_COUNT);
}

export function removeGuestRequests(quoteCart, requestIds) {
  const isKept = ({ id }) => !requestIds.includes(id);
  const { guestRequests, receipts } = quoteCart;
  return {
    ...quoteCart,
    guestRequests: guestRequests.filter(isKept),
    receipts: receipts.filter(isKept),
  };
}
