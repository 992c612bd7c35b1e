/** Shares the offer document as a PDF on a phone, and prints it in a browser. */
import { useServices } from '../../context/ServicesContext';
import { useToast } from '../../context/ToastContext';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { strings } from '../../i18n';
import { createOfferDocument } from '../../utils/offer/createOfferDocument';
import { AppButton } from '../ui';

/**
 * `selectedLineIds` is a selection that the customer has not yet accepted. Other props, such as
 * `label`, `variant` or `style`, go to the AppButton.
 */
export function OfferDocumentButton({ request, offer, selectedLineIds, ...buttonProps }) {
  const { exportPdf, loadDocumentImages, mediaStore, requestApi, serverClock } = useServices();
  const { showError } = useToast();
  const exportAction = useAsyncAction(async () => {
    const company = offer.company ?? (await requestApi.fetchCompanyAtUpgrade());
    const printedOffer = { ...offer, company };
    const [nowMs, images] = await Promise.all([
      serverClock.fetchNow(),
      loadDocumentImages(printedOffer, mediaStore),
    ]);
    await exportPdf(
      createOfferDocument({ request, offer: printedOffer, nowMs, selectedLineIds, images }),
    );
  });

  async function exportDocument() {
    if (!(await exportAction.run())) showError('document-failed');
  }

  return (
    <AppButton
      variant="secondary"
      icon="document-text-outline"
      label={strings.offer.documentButton}
      isLoading={exportAction.isPending}
      onPress={exportDocument}
      {...buttonProps}
    />
  );
}
