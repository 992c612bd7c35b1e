import { useEffect } from 'react';
import { useFormState } from 'react-hook-form';

/**
 * While a form shows errors, validates all of it on each change of `values`. One field can correct
 * another's error, as a thickness does an alternative's.
 */
export function useErrorRevalidation({ control, trigger }, values) {
  const hasErrors = Object.keys(useFormState({ control }).errors).length > 0;
  const valuesText = JSON.stringify(values);

  useEffect(() => {
    if (hasErrors) trigger();
  }, [hasErrors, trigger, valuesText]);
}
