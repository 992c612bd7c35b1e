/** Shares the offer document as a PDF on a phone, and prints it in a browser. */
import { useServices } from '../../context/ServicesContext';
import { useToast } from '../../context/ToastContext';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useCompanySettings } from '../../hooks/useCompanySettings';
import { strings } from '../../i18n';
import { createOfferDocument } from '../../utils/offer/createOfferDocument';
import { AppButton } from '../ui';

/** Other props, such as `label`, `variant` or `style`, go to the AppButton. */
export function OfferDocumentButton({ request, offer, ...buttonProps }) {
  const { exportPdf } = useServices();
  const { showError } = useToast();
  const settings = useCompanySettings();
  const exportAction = useAsyncAction(() =>
    exportPdf(
      createOfferDocument({ request, offer, companySettings: settings.data, nowMs: Date.now() }),
    ),
  );

  async function exportDocument() {
    // Without the settings the document would lack the company's terms.
    if (settings.error) settings.retry();
    if (settings.error || !(await exportAction.run())) showError('document-failed');
  }

  return (
    <AppButton
      variant="secondary"
      icon="document-text-outline"
      label={strings.offer.documentButton}
      isDisabled={settings.isLoading}
      isLoading={exportAction.isPending}
      onPress={exportDocument}
      {...buttonProps}
    />
  );
}
