/** Shares the offer document as a PDF on a phone, and prints it in a browser. */
import { useServices } from '../../context/ServicesContext';
import { useToast } from '../../context/ToastContext';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { strings } from '../../i18n';
import { createOfferDocument } from '../../utils/offer/createOfferDocument';
import { AppButton } from '../ui';

/** Other props, such as `label`, `variant` or `style`, go to the AppButton. */
export function OfferDocumentButton({ request, offer, ...buttonProps }) {
  const { exportPdf, requestApi, serverClock } = useServices();
  const { showError } = useToast();
  const exportAction = useAsyncAction(async () => {
    const company = offer.company ?? (await requestApi.fetchCompanyAtUpgrade());
    const nowMs = await serverClock.fetchNow();
    await exportPdf(createOfferDocument({ request, offer: { ...offer, company }, nowMs }));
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
