import { convertToRequestItem, subtractCartItems } from '@marmar/domain';
import { useRef } from 'react';

import { useQuoteCartActions } from '../../context/QuoteCartContext';
import { useServices } from '../../context/ServicesContext';
import { useAsyncAction } from '../useAsyncAction';

/**
 * `run(checkout)` creates a request from the cart. Every retry reuses the id, edited or not, until
 * the server reports that an earlier version was stored under it.
 */
export function usePhoneRequestCreation(onCreated) {
  const { requestActionsApi, submissionApi } = useServices();
  const { getItems, updateItems } = useQuoteCartActions();
  const requestIdRef = useRef(null);

  return useAsyncAction(async (checkout) => {
    const items = getItems().map(convertToRequestItem);
    requestIdRef.current ??= submissionApi.createRequestId();
    const result = await requestActionsApi
      .createStaffRequest({ requestId: requestIdRef.current, checkout, items })
      .catch((error) => {
        if (error.code === 'request-already-created') requestIdRef.current = null;
        throw error;
      });
    updateItems((cartItems) => subtractCartItems(cartItems, items));
    onCreated(result);
  });
}
