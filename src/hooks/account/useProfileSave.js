import { listChangedProfileFields } from '@marmar/domain';
import { useEffect, useEffectEvent, useState } from 'react';

import { useAccount } from '../../context/AccountContext';
import { useServices } from '../../context/ServicesContext';
import { useToast } from '../../context/ToastContext';
import { strings } from '../../i18n';
import { useCheckoutValues } from '../checkout/useCheckoutValues';
import { useAccountAction } from './useAccountAction';

/**
 * The action that saves the output of `profileSchema`. A save whose reply was lost succeeds once
 * the server's profile shows it. `onSaved` is called only while the caller is mounted.
 */
export function useProfileSave({ editedFieldNames, onSaved }) {
  const { profileApi } = useServices();
  const { user, profile } = useAccount();
  const { showToast } = useToast();
  const { discardTypedContact } = useCheckoutValues();
  const [attempt, setAttempt] = useState({ details: null, isConfirmed: false });

  function completeSave() {
    discardTypedContact(editedFieldNames);
    showToast(strings.account.profileSaved);
  }

  const action = useAccountAction(async (details) => {
    setAttempt({ details, isConfirmed: false });
    await (profile
      ? profileApi.updateDetails(user.uid, details)
      : profileApi.createProfile(user, details));
    completeSave();
    setAttempt({ details, isConfirmed: true });
  });

  const isConfirmedLate =
    action.error?.code === 'profile-save-unconfirmed' &&
    listChangedProfileFields(profile ?? {}, attempt.details).length === 0;
  const isSaved = attempt.isConfirmed || isConfirmedLate;
  const handleSaved = useEffectEvent(() => {
    if (isConfirmedLate) completeSave();
    onSaved();
  });
  useEffect(() => {
    if (isSaved) handleSaved();
  }, [isSaved]);

  return { ...action, isSaved };
}
