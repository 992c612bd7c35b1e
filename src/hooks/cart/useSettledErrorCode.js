import { useDebouncedValue } from '../useDebouncedValue';

const SETTLE_DELAY_MS = 600;

/** Delays a new `errorCode`, so that the "0" on the way to "0.5" shows none. It clears at once. */
export function useSettledErrorCode(errorCode) {
  return useDebouncedValue(errorCode, SETTLE_DELAY_MS) && errorCode;
}
