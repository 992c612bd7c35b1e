/** The rare actions on a request: marking it as spam and, for an admin, erasing its guest. */
import { useState } from 'react';

import { useAccount } from '../../../context/AccountContext';
import { useIsOnline } from '../../../context/ConnectivityContext';
import { useServices } from '../../../context/ServicesContext';
import { useAppTheme } from '../../../context/ThemeContext';
import { useToast } from '../../../context/ToastContext';
import { useInboxEntry } from '../../../hooks/dashboard/useInboxEntries';
import { useSpamAction } from '../../../hooks/dashboard/useSpamAction';
import { useAsyncAction } from '../../../hooks/useAsyncAction';
import { strings } from '../../../i18n';
import { formatRequestCount } from '../../../i18n/format';
import { isolateLtr } from '../../../i18n/numbers';
import { Sheet } from '../../sheet';
import { Card, ErrorNotice, MenuRow, RoundButton, SkeletonBlock, useConfirmation } from '../../ui';

function RequestMenuSheet({ request, canMarkSpam, canErase, onClose }) {
  const { customerApi } = useServices();
  const { showToast } = useToast();
  const { confirmAction, confirmationDialog } = useConfirmation();
  const spamAction = useSpamAction(confirmAction, onClose);
  const eraseAction = useAsyncAction(async () => {
    const { erasedCount } = await customerApi.eraseGuest({ requestId: request.id });
    showToast(strings.guestErasure.erased(formatRequestCount(erasedCount)));
    onClose();
  });

  async function confirmErasure() {
    const isConfirmed = await confirmAction({
      title: strings.guestErasure.confirmTitle(request.guest.name),
      message: strings.guestErasure.confirmMessage(isolateLtr(request.guest.phone)),
      confirmLabel: strings.guestErasure.confirm,
      isDestructive: true,
    });
    if (isConfirmed) await eraseAction.run();
  }

  return (
    <Sheet title={strings.guestErasure.menu} subtitle={request.number} onClose={onClose}>
      {spamAction.isPending || eraseAction.isPending ? (
        <SkeletonBlock height={64} />
      ) : (
        <Card isDivided>
          {canMarkSpam && (
            <MenuRow
              icon="remove-circle-outline"
              label={strings.spam.mark}
              hint={strings.spam.markHint}
              onPress={() => spamAction.run([request])}
            />
          )}
          {canErase && (
            <MenuRow
              icon="person-remove-outline"
              label={strings.guestErasure.erase}
              hint={strings.guestErasure.eraseHint}
              isDestructive
              onPress={confirmErasure}
            />
          )}
        </Card>
      )}
      <ErrorNotice error={eraseAction.error} />
      {confirmationDialog}
    </Sheet>
  );
}

export function RequestMenu({ request }) {
  const { role } = useAccount();
  const { spacing } = useAppTheme();
  const isOnline = useIsOnline();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const canMarkSpam = !useInboxEntry(request)?.isSpam && request.status !== 'closed';
  const canErase = role === 'admin' && Boolean(request.guest);
  return (
    <>
      {(canMarkSpam || canErase) && (
        <RoundButton
          variant="plain"
          icon="ellipsis-vertical"
          color="muted"
          label={strings.guestErasure.menu}
          isDisabled={!isOnline}
          onPress={() => setIsSheetOpen(true)}
          style={{ marginHorizontal: -spacing.sm }}
        />
      )}
      {isSheetOpen && (
        <RequestMenuSheet
          {...{ request, canMarkSpam, canErase }}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}
