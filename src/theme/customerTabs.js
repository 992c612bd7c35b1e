/** The customer's tabs by route name, in order. */
export const CUSTOMER_TABS = {
  index: { icon: 'home' },
  catalog: { icon: 'grid' },
  cart: { icon: 'cart' },
  requests: { icon: 'receipt' },
  profile: { icon: 'person' },
};
