/** The string table. Each area has one file; error texts are keyed by error code. */
import { account, accountErrors } from './account';
import { cart, cartErrors, checkout } from './cart';
import { common, commonErrors, tabs, time } from './common';
import { dashboard } from './dashboard';
import { home } from './home';
import {
  colorFamilies,
  contactMethods,
  counts,
  finishes,
  origins,
  status,
  stoneTypes,
  units,
} from './vocabulary';

export const strings = {
  dashboard,
  account,
  cart,
  checkout,
  colorFamilies,
  common,
  contactMethods,
  counts,
  finishes,
  home,
  origins,
  status,
  stoneTypes,
  tabs,
  time,
  units,
  errors: {
    ...commonErrors,
    ...accountErrors,
    ...cartErrors,
  },
};

/** Returns the Arabic text for an error code, or for an error with `code` and `details`. */
export function getErrorText(error) {
  const code = typeof error === 'string' ? error : error.code;
  const text = Object.hasOwn(strings.errors, code) ? strings.errors[code] : strings.errors.unknown;
  return typeof text === 'function' ? text(error.details ?? {}) : text;
}
