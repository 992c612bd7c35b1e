/** Guards the exits that the navigator cannot prevent: reload, closing the tab, Back and Forward. */

/** Call before the router mounts: `popstate` listeners run in the order of their registration. */
export function createPageExit() {
  const historyGuards = new Set();
  window.addEventListener('popstate', (event) => [...historyGuards].at(-1)?.(event));

  /** The browser asks before unloading until the returned function is called. */
  function guardUnload() {
    const preventUnload = (event) => event.preventDefault();
    window.addEventListener('beforeunload', preventUnload);
    return () => window.removeEventListener('beforeunload', preventUnload);
  }

  /** Undoes a history traversal away from `pathname`, and repeats it if `confirmExit` agrees. */
  function guardHistory(pathname, confirmExit) {
    const { history, location } = window;
    const readGuardedEntry = () =>
      location.pathname === pathname ? { state: history.state, url: location.href } : null;
    let entry = readGuardedEntry() ?? { state: null, url: pathname };

    async function handleTraversal(event) {
      if (readGuardedEntry()) {
        entry = readGuardedEntry();
        return;
      }
      event.stopImmediatePropagation();
      history.pushState(entry.state, '', entry.url);
      if (!(await confirmExit())) return;
      historyGuards.clear();
      history.back();
    }

    historyGuards.add(handleTraversal);
    return () => historyGuards.delete(handleTraversal);
  }

  return { guardUnload, guardHistory };
}
