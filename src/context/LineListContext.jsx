/** The list that the line components edit: the cart, unless a screen provides a list of its own. */
import { createContext, useContext } from 'react';

export const LineListContext = createContext(null);

/**
 * Returns the stable `{ getLines, updateLines, texts? }`. An updater that throws changes nothing.
 * `texts` replaces the entries of `strings.cart` that name the cart.
 */
export function useLineList() {
  return useContext(LineListContext);
}
