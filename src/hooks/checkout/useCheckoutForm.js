import {
  createCustomerCheckoutSchema,
  createGuestCheckoutSchema,
  selectContactOverrides,
} from '@marmar/domain';
import { useEffect, useEffectEvent, useMemo } from 'react';

import { useAccount } from '../../context/AccountContext';
import { useQuoteCartActions } from '../../context/QuoteCartContext';
import { useServices } from '../../context/ServicesContext';
import { useSchemaForm } from '../useSchemaForm';
import { useCheckoutValues } from './useCheckoutValues';

/** The Checkout form. A typed value is stored at once, and takes precedence over the profile's. */
export function useCheckoutForm(emptyValues) {
  const { profileApi, serverClock } = useServices();
  const { user, profile } = useAccount();
  const { submissionController } = useQuoteCartActions();
  const { values, updateValues } = useCheckoutValues();
  const projectCity = user
    ? (values.projectCity ?? (values.guest?.city || profile?.city || ''))
    : '';
  const contactOverrides = profile ? selectContactOverrides(values.guest, profile) : undefined;
  const createSchema = user ? createCustomerCheckoutSchema : createGuestCheckoutSchema;
  const schema = useMemo(() => createSchema(serverClock.getNow), [createSchema, serverClock]);
  const form = useSchemaForm(schema, {
    ...emptyValues,
    ...values,
    guest: { ...emptyValues.guest, ...values.guest },
    projectCity,
  });
  const { getValues, handleSubmit, setValue, subscribe } = form;

  const storeTypedValue = useEffectEvent(({ name, type }) => {
    if (type !== 'change') return;
    const [key] = name.split('.');
    // react-hook-form mutates nested values in place.
    updateValues(() => ({ [key]: structuredClone(getValues(key)) }));
  });

  useEffect(
    () => subscribe({ formState: { values: true }, callback: (event) => storeTypedValue(event) }),
    [subscribe],
  );

  useEffect(() => {
    if (projectCity !== getValues('projectCity'))
      setValue('projectCity', projectCity, { shouldValidate: true });
  }, [getValues, projectCity, setValue]);

  const submitForm = handleSubmit((details) => {
    // The request carries the city too, so a failure here only means that it is asked for again.
    if (user && !profile.city)
      profileApi.updateProfile(user.uid, { city: details.projectCity }).catch(() => {});
    return submissionController.submitCart({ ...details, contactOverrides });
  });

  return { form, contactOverrides, submitForm };
}
