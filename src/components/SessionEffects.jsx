/** Runs the app-wide effects that need the deferred services. */
export function SessionEffects() {
  return null;
}
