import { customerCheckoutSchema, guestCheckoutSchema } from '@marmar/domain';
import { useEffect } from 'react';

import { useAccount } from '../../context/AccountContext';
import { useCheckoutDraftStore } from '../../context/CheckoutDraftContext';
import { useServices } from '../../context/ServicesContext';
import { useUnloadGuard } from '../navigation/useUnloadGuard';
import { useSchemaForm } from '../useSchemaForm';
import { useSubmission } from './useSubmission';

/** The Checkout form. It starts from what was last typed, or from a rejected submission. */
export function useCheckoutForm(emptyValues) {
  const { profileApi } = useServices();
  const { user, profile } = useAccount();
  const { submission, submitCart } = useSubmission();
  const draftStore = useCheckoutDraftStore();
  const form = useSchemaForm(user ? customerCheckoutSchema : guestCheckoutSchema, {
    ...emptyValues,
    ...submission?.payload,
    ...draftStore.getState().values,
  });
  const { formState, getValues, handleSubmit, setValue, subscribe } = form;
  const profileCity = profile?.city;
  useUnloadGuard(formState.isDirty);

  useEffect(
    () =>
      subscribe({
        formState: { values: true },
        callback: ({ values }) => draftStore.setState({ values }),
      }),
    [draftStore, subscribe],
  );

  useEffect(() => {
    if (profileCity && !getValues('projectCity')) setValue('projectCity', profileCity);
  }, [getValues, profileCity, setValue]);

  const submitForm = handleSubmit((details) => {
    // The request carries the city too, so a failure here only means that it is asked for again.
    if (user && !profileCity)
      profileApi.updateProfile(user.uid, { city: details.projectCity }).catch(() => {});
    return submitCart(details);
  });

  return { form, submitForm };
}
