/** Changes a member's role, sends the password link again, or removes the member's access. */
import { useState } from 'react';

import { useAccount } from '../../../context/AccountContext';
import { useServices } from '../../../context/ServicesContext';
import { useToast } from '../../../context/ToastContext';
import { useAsyncAction } from '../../../hooks/useAsyncAction';
import { strings } from '../../../i18n';
import { isolateLtr } from '../../../i18n/numbers';
import { Sheet } from '../../sheet';
import { AppButton, Card, ErrorNotice, MenuRow, Notice, useConfirmation } from '../../ui';
import { RoleField } from './RoleField';

export function MemberSheet({ member, onClose }) {
  const { adminApi, authApi } = useServices();
  const { user } = useAccount();
  const { showToast } = useToast();
  const { confirmAction, confirmationDialog } = useConfirmation();
  const [role, setRole] = useState(member.role);
  const [isLinkSent, setIsLinkSent] = useState(false);
  const { run, isPending, error } = useAsyncAction((action) => action());

  const assignRole = (nextRole, successMessage) =>
    run(async () => {
      await adminApi.setUserRole({ email: member.email, role: nextRole });
      showToast(successMessage);
      onClose();
    });

  async function saveRole() {
    const isConfirmed =
      member.id !== user?.uid ||
      (await confirmAction({
        title: strings.team.selfDemotionTitle,
        message: strings.team.selfDemotionMessage,
        confirmLabel: strings.common.save,
        isDestructive: true,
      }));
    if (isConfirmed) await assignRole(role, strings.team.roleSaved);
  }

  async function removeMember() {
    const isConfirmed = await confirmAction({
      title: strings.team.removeTitle(member.name),
      message: strings.team.removeMessage,
      confirmLabel: strings.common.remove,
      isDestructive: true,
    });
    if (isConfirmed) await assignRole('customer', strings.team.removed);
  }

  const sendPasswordLink = async () =>
    setIsLinkSent(await run(() => authApi.sendPasswordReset(member.email)));

  return (
    <Sheet
      title={member.name}
      subtitle={isolateLtr(member.email)}
      isDirty={role !== member.role}
      onClose={onClose}
      footer={
        <>
          <ErrorNotice error={error} />
          {isLinkSent && !error && (
            <Notice isAlert tone="success" message={strings.team.passwordLinkSent} />
          )}
          <AppButton
            label={strings.common.save}
            isLoading={isPending}
            isDisabled={role === member.role}
            onPress={saveRole}
          />
        </>
      }
    >
      {member.isInvited && <Notice tone="warning" message={strings.team.invitationPendingHint} />}
      <RoleField value={role} onChange={setRole} />
      <Card isDivided>
        <MenuRow
          icon="key-outline"
          label={strings.team.sendPasswordLink}
          onPress={sendPasswordLink}
        />
        <MenuRow
          icon="person-remove-outline"
          label={strings.team.remove}
          isDestructive
          onPress={removeMember}
        />
      </Card>
      {confirmationDialog}
    </Sheet>
  );
}
