/** Grants a staff role by email. A new account gets the email that sets its password. */
import { staffInvitationSchema } from '@marmar/domain';
import { useController } from 'react-hook-form';

import { useServices } from '../../../context/ServicesContext';
import { useToast } from '../../../context/ToastContext';
import { useAsyncAction } from '../../../hooks/useAsyncAction';
import { useSchemaForm } from '../../../hooks/useSchemaForm';
import { strings } from '../../../i18n';
import { createNextFieldProps, FormTextField, useUnsavedChangesGuard } from '../../form';
import { Sheet } from '../../sheet';
import { AppButton, ErrorNotice } from '../../ui';
import { RoleField } from './RoleField';

const EMPTY_INVITATION = { name: '', email: '', role: 'staff' };

export function AddMemberSheet({ members, onClose }) {
  const { adminApi, authApi } = useServices();
  const { showToast } = useToast();
  const { control, formState, handleSubmit, setError, setFocus } = useSchemaForm(
    staffInvitationSchema,
    EMPTY_INVITATION,
  );
  const { value: role, onChange: setRole } = useController({ control, name: 'role' }).field;
  const { confirmationDialog } = useUnsavedChangesGuard(formState.isDirty);

  const addAction = useAsyncAction(async (invitation) => {
    // The same call changes a member's role, which this form must not do by accident.
    if (members.some((member) => member.email === invitation.email)) {
      setError('email', { message: 'member-exists' }, { shouldFocus: true });
      return;
    }
    const { isNewAccount } = await adminApi.setUserRole(invitation);
    try {
      if (isNewAccount) await authApi.sendPasswordReset(invitation.email);
      showToast(isNewAccount ? strings.team.invited : strings.team.added);
    } catch {
      showToast(strings.team.invitationFailed, { tone: 'error' });
    }
    onClose();
  });

  return (
    <Sheet
      title={strings.team.add}
      subtitle={strings.team.addHint}
      isDirty={formState.isDirty}
      onClose={onClose}
      footer={
        <>
          <ErrorNotice error={addAction.error} />
          <AppButton
            label={strings.team.submit}
            isLoading={addAction.isPending}
            onPress={handleSubmit(addAction.run)}
          />
        </>
      }
    >
      <FormTextField
        control={control}
        name="name"
        label={strings.common.fields.name}
        autoComplete="off"
        {...createNextFieldProps({ setFocus }, 'email')}
      />
      <FormTextField
        control={control}
        name="email"
        kind="email"
        label={strings.common.fields.email}
        autoComplete="off"
      />
      <RoleField value={role} onChange={setRole} />
      {confirmationDialog}
    </Sheet>
  );
}
