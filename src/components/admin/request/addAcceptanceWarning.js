import { strings } from '../../../i18n';
import { getCurrentDecision } from '../../../utils/offer/describeOffer';

/** `message` confirms an action that voids the request's current offer. */
export function addAcceptanceWarning(message, request) {
  const isAccepted = getCurrentDecision(request) === 'accepted';
  return isAccepted ? `${strings.offer.acceptedWarning}\n${message}` : message;
}
