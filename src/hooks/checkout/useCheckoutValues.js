import { useCartList, useQuoteCart, useQuoteCartActions } from '../../context/QuoteCartContext';
import { updateCheckoutValues } from '../../utils/quoteCart/lists';

/** What was typed at Checkout. The device keeps it until it is sent or the user signs out. */
export function useCheckoutValues() {
  const { cartStore, submissionController } = useQuoteCartActions();
  const values = useCartList((list) => list.checkout?.values) ?? {};
  const listName = useCartList((list) => list.name);
  const typedGuest = useQuoteCart((quoteCart) => quoteCart.guest);
  const updateValues = (getChanges) =>
    cartStore.update((quoteCart) => updateCheckoutValues(quoteCart, getChanges));

  return {
    values: {
      projectName: listName ?? '',
      ...values,
      guest: typedGuest ?? submissionController.activity.getState().lastGuest,
    },
    updateValues,
    /** Makes Checkout take the contact fields `fieldNames` from the profile. */
    discardTypedContact: (fieldNames) =>
      updateValues(({ guest, projectCity }) => ({
        guest: { ...guest, ...Object.fromEntries(fieldNames.map((name) => [name, ''])) },
        projectCity: fieldNames.includes('city') ? undefined : projectCity,
      })),
  };
}
