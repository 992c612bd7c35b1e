export const MAX_RAISE_PERCENT = 300;
export const MAX_REDUCTION_PERCENT = 90;
export const MAX_ROUNDING_STEP = 1000;
