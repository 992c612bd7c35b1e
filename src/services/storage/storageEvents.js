/** A phone runs one instance of the app, so nothing else writes its storage. */
export function watchExternalChanges() {
  return () => {};
}
