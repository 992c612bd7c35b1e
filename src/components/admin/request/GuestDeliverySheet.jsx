/** Follows an offer to a guest, whom only WhatsApp and the document reach. */
import { useOpenUrl } from '../../../hooks/navigation/useOpenUrl';
import { useServerNow } from '../../../hooks/useNow';
import { strings } from '../../../i18n';
import { createWhatsAppUrl } from '../../../utils/contactLinks';
import { createCustomerMessage } from '../../../utils/offer/createCustomerMessage';
import { OfferDocumentButton } from '../../requests/OfferDocumentButton';
import { Sheet } from '../../sheet';
import { AppButton, AppText, Card } from '../../ui';

export function GuestDeliverySheet({ request, onClose }) {
  const openUrl = useOpenUrl();
  const message = createCustomerMessage(request, useServerNow());
  return (
    <Sheet
      title={strings.staffRequest.deliveryTitle}
      subtitle={strings.staffRequest.deliveryHint}
      onClose={onClose}
      footer={
        <>
          <AppButton
            icon="logo-whatsapp"
            label={strings.staffRequest.sendByWhatsApp}
            onPress={() => openUrl(createWhatsAppUrl(request.guest.phone, message))}
          />
          <OfferDocumentButton request={request} offer={request.offer} />
        </>
      }
    >
      <Card>
        <AppText isVerbatim selectable>
          {message}
        </AppText>
      </Card>
    </Sheet>
  );
}
