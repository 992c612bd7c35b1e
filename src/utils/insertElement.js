/** Returns a copy of `list` with `element` at `index`. */
export function insertElement(list, index, element) {
  return [...list.slice(0, index), element, ...list.slice(index)];
}
