/** Calls `listener` when another browser tab writes `key`. Returns the unsubscribe function. */
export function watchExternalChanges(key, listener) {
  const handleStorage = (event) => event.key === key && listener();
  window.addEventListener('storage', handleStorage);
  return () => window.removeEventListener('storage', handleStorage);
}
