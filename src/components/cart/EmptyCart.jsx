import { strings } from '../../i18n';
import { CartAttachments } from '../attachments/CartAttachments';
import { BillImportLink } from '../billImport/BillImportLink';
import { BrowsePrompt } from '../catalog/BrowsePrompt';

export function EmptyCart({ isTab }) {
  return (
    <BrowsePrompt
      isTab={isTab}
      icon="cart-outline"
      title={strings.cart.emptyTitle}
      hint={strings.cart.emptyHint}
    >
      <BillImportLink />
      <CartAttachments collapsedLabel={strings.attachments.sendPlans} />
    </BrowsePrompt>
  );
}
