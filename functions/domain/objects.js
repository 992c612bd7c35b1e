/** Returns a copy of `object` without undefined values, which Firestore refuses. */
export function omitUndefined(object) {
  return Object.fromEntries(Object.entries(object).filter(([, value]) => value !== undefined));
}

/** Returns the fields of `object` that `names` lists and that are defined. */
export function pickFields(object, names) {
  return omitUndefined(Object.fromEntries(names.map((name) => [name, object?.[name]])));
}
