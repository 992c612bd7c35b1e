/** Returns a copy of `object` without undefined values, which Firestore refuses. */
export function omitUndefined(object) {
  return Object.fromEntries(Object.entries(object).filter(([, value]) => value !== undefined));
}
