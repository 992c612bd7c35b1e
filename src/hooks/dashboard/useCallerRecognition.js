import { getPhoneKey } from '@marmar/domain';
import { useEffect } from 'react';
import { useWatch } from 'react-hook-form';

import { useDebouncedValue } from '../useDebouncedValue';
import { useCustomerHistory } from './useCustomerHistory';

const FILLED_FIELDS = ['name', 'city', 'company', 'email'];

/**
 * Returns the history of the form's `guest.phone`, and fills the empty guest fields from it. When
 * the phone changes, a filled value that was not edited is removed.
 */
export function useCallerRecognition({ control, getValues, setValue }) {
  const phone = useDebouncedValue(useWatch({ control, name: 'guest.phone' }));
  const { data: history } = useCustomerHistory({ phoneKey: getPhoneKey(phone) });
  const contact = history?.contact;

  useEffect(() => {
    const filledValues = FILLED_FIELDS.map((name) => [`guest.${name}`, contact?.[name]]).filter(
      ([path, value]) => value && !getValues(path),
    );
    for (const [path, value] of filledValues) setValue(path, value, { shouldValidate: true });
    return () => {
      for (const [path, value] of filledValues) if (getValues(path) === value) setValue(path, '');
    };
  }, [contact, getValues, setValue]);

  return history;
}
