/** Limits of an offer. They keep every amount within the 15 digits that a number holds exactly. */
export const MAX_UNIT_PRICE = 10_000_000;
export const MAX_OFFER_TOTAL = 1_000_000_000;
export const MAX_SERVICE_QUANTITY = 500_000;
export const MAX_OFFER_LINES = 150;
/** An update event of 512 KB holds the request twice, and a request holds two offers. */
export const MAX_OFFER_BYTES = 85_000;
export const MAX_OFFER_EXTENSIONS = 10;
export const DEFAULT_OFFER_VALIDITY_DAYS = 14;
export const MAX_OFFER_RESPONSES = 10;

export const DEFAULT_PRICING_SETTINGS = {
  servicePrices: {},
  discountThresholdPercent: 10,
  revision: 0,
};
