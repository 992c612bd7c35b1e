/** Tells a member that someone else sent an offer or ended the request while they edited its draft. */
import { strings } from '../../../i18n';
import { Notice, useConfirmation } from '../../ui';

export function OutdatedDraftNotice({ status, session }) {
  const { confirmDiscard, confirmationDialog } = useConfirmation();

  async function discardDraft() {
    if (await confirmDiscard()) session.discardEdit('offerDraft');
  }

  return (
    <>
      <Notice
        tone="warning"
        isAlert
        message={strings.offerEditor.outdatedDraft(strings.status[status])}
        action={{ label: strings.offerEditor.discardDraft, onPress: discardDraft }}
      />
      {confirmationDialog}
    </>
  );
}
