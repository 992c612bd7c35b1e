/** Limits of catalog documents, price adjustments and uploaded images. */

/** Archived products count, because every device holds them too. */
export const MAX_PRODUCT_COUNT = 8000;
/** One commit. With the longest texts that a product may have, it is under 3 MB. */
export const IMPORT_BATCH_SIZE = 200;
export const MAX_ALIAS_COUNT = 20;
export const MAX_THICKNESS_COUNT = 12;
export const MAX_THICKNESS_MM = 300;
export const MIN_DENSITY_KG_M3 = 1000;
export const MAX_DENSITY_KG_M3 = 4000;
export const MAX_LIST_PRICE = 1_000_000;
export const MAX_RAISE_PERCENT = 300;
export const MAX_REDUCTION_PERCENT = 90;
export const MAX_ROUNDING_STEP = 1000;
export const MAX_EXCHANGE_RATE = 1000;
export const MAX_PRODUCT_IMAGE_COUNT = 10;
export const MAX_OFFER_VALIDITY_DAYS = 365;
export const MAX_IMAGE_BYTE_COUNT = 20_000_000;
export const MAX_IMAGE_PIXEL_COUNT = 65_000_000;
/** The longest edge of each stored rendition, in pixels. */
export const RENDITION_EDGES = { thumbnail: 560, zoom: 1600 };
