import { convertToRequestItem, subtractCartItems } from '@marmar/domain';
import { useRef } from 'react';

import { useQuoteCartActions } from '../context/QuoteCartContext';
import { useServices } from '../context/ServicesContext';
import { useAsyncAction } from './useAsyncAction';

/** `run(checkout)` creates a request from the cart. Retrying the same content reuses its id. */
export function usePhoneRequestCreation(onCreated) {
  const { requestActionsApi, submissionApi } = useServices();
  const { getItems, updateItems } = useQuoteCartActions();
  const attemptRef = useRef(null);

  return useAsyncAction(async (checkout) => {
    const items = getItems().map(convertToRequestItem);
    const contentKey = JSON.stringify([checkout, items]);
    if (attemptRef.current?.contentKey !== contentKey) {
      attemptRef.current = { contentKey, requestId: submissionApi.createRequestId() };
    }
    const { requestId } = attemptRef.current;
    const result = await requestActionsApi.createStaffRequest({ requestId, checkout, items });
    updateItems((cartItems) => subtractCartItems(cartItems, items));
    onCreated(result);
  });
}
