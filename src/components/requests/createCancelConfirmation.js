import { strings } from '../../i18n';
import { isolateLtr } from '../../i18n/numbers';

/** The options of `confirmAction`. Its default `cancelLabel` would read as cancelling `request`. */
export function createCancelConfirmation(request, message) {
  return {
    title: strings.requests.cancelTitle(isolateLtr(request.number)),
    message,
    confirmLabel: strings.requests.cancel,
    cancelLabel: strings.requests.keep,
    isDestructive: true,
  };
}
