/** A phone has no page to unload and no browser history; its navigator sees every exit. */
export function createPageExit() {
  return { guardUnload: () => undefined, guardHistory: () => undefined };
}
