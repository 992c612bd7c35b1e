/** A phone has no mouse wheel or arrow keys. */
export function watchDesktopInput() {
  return () => {};
}
